import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ObservableValue } from '@/utils/observable-value';

// The library renders a sheet in a portal. When the sheet's owner unmounts, the portal keeps the
// last props and content until the closing animation has ended.

/**
 * Disables touches on a closing sheet. A second tap would repeat an action, and a drag would cancel
 * the animation and leave a sheet that no owner can close.
 */
function createSheetContainer(isOwnerMounted: ObservableValue<boolean>) {
  return function SheetContainer({ children }: PropsWithChildren) {
    const isTouchable = useSyncExternalStore(isOwnerMounted.subscribe, isOwnerMounted.getValue);
    return (
      <View style={[StyleSheet.absoluteFill, { pointerEvents: isTouchable ? 'auto' : 'none' }]}>
        {children}
      </View>
    );
  };
}

/** Returns the `BottomSheetModal` props that keep it open while the calling component is mounted. */
export function useSheetLifecycle(onClose: () => void) {
  const sheetRef = useRef<BottomSheetModal>(null);
  // React clears `sheetRef` on unmount. This copy outlives it.
  const presentedSheetRef = useRef<BottomSheetModal>(null);
  const [isOwnerMounted] = useState(() => new ObservableValue(true));
  const [containerComponent] = useState(() => createSheetContainer(isOwnerMounted));

  useEffect(() => {
    isOwnerMounted.setValue(true);
    presentedSheetRef.current = sheetRef.current;
    Keyboard.dismiss();
    sheetRef.current?.present();
    return () => isOwnerMounted.setValue(false);
  }, [isOwnerMounted]);

  return {
    ref: sheetRef,
    containerComponent,
    // The library ignores an unmount that comes before the opening animation has started.
    onAnimate: (_fromIndex: number, toIndex: number) => {
      if (toIndex >= 0 && !isOwnerMounted.getValue()) presentedSheetRef.current?.dismiss();
    },
    // The library also reports the end of the closing animation that unmounting starts.
    onDismiss: () => {
      if (isOwnerMounted.getValue()) onClose();
    },
  };
}
