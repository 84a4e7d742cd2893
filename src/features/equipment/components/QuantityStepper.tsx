import { use, useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { IsInSheetContext } from '@/components/ui/Input';
import { MAX_QUANTITY } from '@/domain/quantity-field';
import { useServices } from '@/hooks/useServices';
import { COMPACT_FONT_SCALE_LIMIT, REGULAR_FONT_FAMILY } from '@/theme/fonts';
import { useColors } from '@/theme/ThemeScope';

interface QuantityStepperProps {
  /** What is counted, for screen readers. */
  name: string;
  quantity: number;
  onChange: (quantity: number) => void;
}

/** A row's quantity. At 0 it is only the add button. */
export function QuantityStepper({ name, quantity, onChange }: QuantityStepperProps) {
  const { SheetTextInput } = useServices();
  const InputComponent = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const colors = useColors();
  // Held here because a sheet delivers `quantity` one render late, which would reset the input.
  const [typedText, setTypedText] = useState<string>();

  function typeQuantity(text: string) {
    if (!/^\d*$/.test(text)) return;
    setTypedText(text);
    onChange(Number(text));
  }

  function stepQuantity(offset: number) {
    setTypedText(undefined);
    onChange(quantity + offset);
  }

  return (
    <View className="flex-row items-center">
      {(quantity > 0 || typedText !== undefined) && (
        <>
          <IconButton
            icon="remove"
            tone="info"
            label={`Remove one ${name}`}
            isDisabled={quantity === 0}
            onPress={() => stepQuantity(-1)}
          />
          <InputComponent
            aria-label={`Quantity of ${name}`}
            value={typedText ?? String(quantity)}
            keyboardType="number-pad"
            maxLength={String(MAX_QUANTITY).length}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            selectTextOnFocus
            onChangeText={typeQuantity}
            onBlur={() => setTypedText(undefined)}
            style={{
              width: quantity > 99 ? 56 : 44,
              height: 44,
              padding: 0,
              textAlign: 'center',
              color: colors.foreground,
              fontFamily: REGULAR_FONT_FAMILY,
              fontSize: 17,
            }}
          />
        </>
      )}
      <IconButton
        icon="add"
        tone="info"
        label={`Add one ${name}`}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => stepQuantity(1)}
      />
    </View>
  );
}
