import { View } from 'react-native';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" weight="medium" color="secondary">
          {caption}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </View>
  );
}
