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
    <View className="flex-row flex-wrap gap-x-3 gap-y-2 border-t border-border pt-3">
      {figures.map(({ label, value, color }, index) => {
        const alignClass = index > 0 && index === figures.length - 1 ? 'text-right' : '';
        return (
          <View key={label} accessible className="max-w-full grow">
            <Text variant="caption" color="secondary" className={alignClass}>
              {label}
            </Text>
            <Text weight="bold" color={color} className={alignClass}>
              {value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
