import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function LabelledDivider({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
