import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconName } from '@/components/ui/Icon';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FormFieldProps } from './field-props';
import { SelectField } from './SelectField';

export interface OptionalFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string
> {
  /** Offers Clear, which sets the value to an empty string. */
  isOptional?: boolean;
}

interface PickerProps {
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

interface PickerFieldProps<Values extends FieldValues> extends OptionalFieldProps<Values> {
  icon?: IconName;
  placeholder: string;
  /** Defaults to a chevron; null hides it. */
  trailing?: ReactNode;
  /** Receives a value that is not empty. If it returns undefined, `placeholder` is shown. */
  formatValue: (value: string) => string | undefined;
  /** Called only while the picker is open. */
  renderPicker: (props: PickerProps) => ReactNode;
}

/** Binds a string form value to a `SelectField` and the picker that it opens. */
export function PickerField<Values extends FieldValues>(props: PickerFieldProps<Values>) {
  const { control, name, isOptional, formatValue, renderPicker, ...selectProps } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        {...selectProps}
        ref={ref}
        errorMessage={error?.message}
        valueText={value ? formatValue(value) : undefined}
        onPress={picker.open}
        onClear={isOptional ? () => onChange('') : undefined}
      />
      {picker.isOpen && renderPicker({ value, onChange, onClose: picker.close })}
    </>
  );
}
