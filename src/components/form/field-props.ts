import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field to the form value of type `Value` at `name`. */
export interface FormFieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}
