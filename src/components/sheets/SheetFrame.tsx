import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useCallback, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { IsInSheetContext } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useAndroidBackHandler } from '@/hooks/useAndroidBackHandler';
import { useColors } from '@/theme/ThemeScope';
import { useSheetLifecycle } from './useSheetLifecycle';

const TALL_SNAP_POINTS = ['100%'];
const TOP_MARGIN = 24;

type SheetFrameProps = PropsWithChildren<{
  /** Asks the parent to unmount the sheet. */
  onClose: () => void;
  /** Fills the screen. Otherwise the sheet is as high as its content. */
  isTall?: boolean;
  /** False disables swiping and the backdrop, which close without asking. */
  isDismissible?: boolean;
  /** Leaves drags on the content to a native view in it, such as a map. Changing it remounts the content. */
  hasDraggableContent?: boolean;
}>;

function PresentedSheet({
  onClose,
  isTall = false,
  isDismissible = true,
  hasDraggableContent = false,
  children,
}: SheetFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const lifecycleProps = useSheetLifecycle(onClose);
  useAndroidBackHandler(onClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  return (
    <BottomSheetModal
      {...lifecycleProps}
      // An accessible container would hide its children from screen readers on iOS.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={!hasDraggableContent}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={{
        backgroundColor: colors.background,
        borderRadius: 24,
        // In the dark theme, the backdrop is as dark as the sheet.
        boxShadow: `0 -1px 0 ${colors.border}`,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.secondary, opacity: 0.4, width: 40 }}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. Its content is outside
 * the route's context, and unmounts while another screen is in front, so the owner holds the state.
 */
export function SheetFrame(props: SheetFrameProps) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }) {
  return (
    <View className="-mr-2.5 flex-row items-center gap-3">
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
    </View>
  );
}
