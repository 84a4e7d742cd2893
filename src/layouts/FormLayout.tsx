import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconButton } from '@/components/ui/IconButton';
import { DISCARD_CHANGES_CONFIRMATION, useConfirm } from '@/hooks/useConfirm';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { navigateBack } from '@/utils/navigation';
import { FormScrollView } from './FormScrollView';
import { Header } from './Header';

type FormLayoutProps<Input extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Saves and navigates away. If it rejects, the form stays open and shows the error. */
  onSubmit: (values: Output) => Promise<void>;
}>;

/** A long form with a pinned submit button. Leaving it with changes asks first. */
export function FormLayout<Input extends FieldValues, Output>(
  props: FormLayoutProps<Input, Output>,
) {
  const { title, form, submitLabel, onSubmit, children } = props;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isSubmitting, isSaving, error } = useFormSubmission(form, onSubmit);
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaving() || (await confirmAction(DISCARD_CHANGES_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <View className="flex-1 bg-background">
      <Header
        title={title}
        leading={<IconButton icon="close" label="Close" onPress={navigateBack} />}
      />
      <FormScrollView footerHeight={footerHeight}>
        <View className="gap-3.5 p-4">{children}</View>
      </FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="gap-3 border-t border-border bg-surface px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
        >
          <ErrorNotice error={error} onRetry={submitForm} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </View>
      </KeyboardStickyView>
    </View>
  );
}
