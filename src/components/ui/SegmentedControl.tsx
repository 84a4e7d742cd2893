import { Pressable, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/fonts';
import { SHADOWS } from '@/theme/shadows';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-muted p-[3px]">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={3}
            onPress={() => onSelect(value)}
            style={isSelected ? SHADOWS.card : undefined}
            className={`min-h-[38px] flex-1 items-center justify-center rounded-[10px] px-1 active:opacity-70 ${isSelected ? 'bg-raised' : ''}`}
          >
            <Text
              weight="medium"
              color={isSelected ? 'foreground' : 'secondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
