import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentProps, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type LibraryRef = ComponentProps<typeof BottomSheetTextInput>['ref'];

export function NativeSheetTextInput({ ref, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  // The library types its ref with Gesture Handler's TextInput, which forwards to React Native's.
  return <BottomSheetTextInput ref={ref as LibraryRef} {...props} />;
}
