import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetFrame, SheetHeader } from './SheetFrame';

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  isDismissible?: boolean;
  hasDraggableContent?: boolean;
}>;

/** A sheet as high as its content. Render it only while it is open. */
export function Sheet({ title, onClose, children, ...frameProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame onClose={onClose} {...frameProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
