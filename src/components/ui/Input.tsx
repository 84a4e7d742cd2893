import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { REGULAR_FONT_FAMILY } from '@/theme/fonts';
import { useColors } from '@/theme/ThemeScope';
import { Icon, type IconName } from './Icon';

export const IsInSheetContext = createContext(false);

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** The frame that text inputs and select fields share. */
export function getControlClasses({ hasError = false, isActive = false }): string {
  const activeBorder = isActive ? 'border-primary' : 'border-border';
  return `min-h-12 flex-row items-center gap-2 rounded-control border bg-surface px-3.5 ${hasError ? 'border-danger' : activeBorder}`;
}

export function Input({
  icon,
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { SheetTextInput } = useServices();
  const InputComponent = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const colors = useColors();
  const [isActive, setIsActive] = useState(false);

  return (
    <View className={getControlClasses({ hasError, isActive })}>
      {icon && <Icon name={icon} />}
      {leading}
      <InputComponent
        placeholderTextColor={colors.secondary}
        // A style, because NativeWind does not map classes on the sheet library's input.
        style={[
          {
            flex: 1,
            minWidth: 0,
            paddingHorizontal: 0,
            paddingVertical: 12,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
          { color: colors.foreground, fontFamily: REGULAR_FONT_FAMILY, fontSize: 16 },
          props.multiline && { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
        ]}
        onFocus={(event) => {
          setIsActive(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsActive(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing ? <View className="-mr-3">{trailing}</View> : null}
    </View>
  );
}
