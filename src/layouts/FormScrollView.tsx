import { useCallback, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { RevealFieldContext } from '@/components/form/SelectField';

/** Leaves room for a field's label above it, and for its error below it. */
const FIELD_MARGIN = 44;

/** `footerHeight` is the height of what stays pinned above the keyboard. */
export function FormScrollView({
  footerHeight = 0,
  children,
}: PropsWithChildren<{ footerHeight?: number }>) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const revealField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_MARGIN) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} collapsable={false} className="grow">
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
