import { useImperativeHandle, useState } from 'react';
import { FlatList, ScrollView, TextInput, View } from 'react-native';

// The library's own mock is always open, and the real `present()` never settles under Jest.

export function BottomSheetModal({ ref, children }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss: () => setIsOpen(false),
  }));
  return isOpen ? <View>{children}</View> : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = () => null;
export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
