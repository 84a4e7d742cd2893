import { View } from 'react-native';
import { Text, type TextColor } from '@/components/ui/Text';

interface Figure {
  label: string;
  value: string;
  color?: TextColor;
}

/** Labelled values under a rule. They wrap rather than truncate. */
export function Figures({ figures }: { figures: Figure[] }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-border pt-3">
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible className="max-w-full">
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text weight="bold" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
