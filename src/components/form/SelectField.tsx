import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { getControlClasses } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { FieldFrame } from './FieldFrame';

/** Scrolls the enclosing form to a field. */
export const RevealFieldContext = createContext<((field: View) => void) | undefined>(undefined);

interface SelectFieldProps {
  /** React Hook Form calls `focus` on the first invalid field. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  hint?: string;
  errorMessage?: string;
  icon?: IconName;
  valueText: string | undefined;
  placeholder: string;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  onPress: () => void;
  /** Offers Clear while the field has a value. */
  onClear?: () => void;
}

/** A field that opens a picker. */
export function SelectField(props: SelectFieldProps) {
  const {
    ref,
    label,
    hint,
    errorMessage,
    icon,
    valueText,
    placeholder,
    trailing,
    onPress,
    onClear,
  } = props;
  const viewRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  useImperativeHandle(
    ref,
    () => ({ focus: () => viewRef.current && revealField?.(viewRef.current) }),
    [revealField],
  );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      action={
        onClear && valueText
          ? { label: 'Clear', accessibilityLabel: `Clear ${label}`, onPress: onClear }
          : undefined
      }
    >
      <Pressable
        ref={viewRef}
        role="button"
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`${getControlClasses({ hasError: errorMessage !== undefined })} py-2 active:opacity-70`}
      >
        {icon && <Icon name={icon} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <Text
            variant="row"
            weight="regular"
            color={valueText ? 'foreground' : 'secondary'}
            className="shrink"
          >
            {valueText ?? placeholder}
          </Text>
          {trailing}
        </View>
        {trailing === undefined && <Icon name="chevron-forward" size={18} />}
      </Pressable>
    </FieldFrame>
  );
}
