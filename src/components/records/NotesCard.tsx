import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface NotesCardProps {
  label: string;
  icon?: IconName;
  /** The card is hidden while it is empty. */
  text: string;
}

export function NotesCard({ label, icon = 'document-text-outline', text }: NotesCardProps) {
  if (text === '') return null;
  return (
    <Card className="gap-1 p-4">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={15} />
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </Card>
  );
}
