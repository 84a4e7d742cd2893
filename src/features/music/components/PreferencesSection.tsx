import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

interface PreferencesSectionProps {
  musicNote: string;
  onEdit: () => void;
}

export function PreferencesSection({ musicNote, onEdit }: PreferencesSectionProps) {
  return (
    <View className="gap-3 pt-3">
      <SectionHeader
        title="Preferences"
        action={{ label: 'Edit', accessibilityLabel: 'Edit preferences', onPress: onEdit }}
      />
      <Card>
        <Text selectable color={musicNote ? 'foreground' : 'secondary'}>
          {musicNote || 'Note the styles, decades and mood that the client has in mind.'}
        </Text>
      </Card>
    </View>
  );
}
