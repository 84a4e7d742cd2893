import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { CardProps } from './CardSection';

const SHORTCUTS = [
  { label: 'Add event', icon: 'musical-notes-outline', tone: 'info', href: '/events/new' },
  { label: 'Add request', icon: 'mail-outline', tone: 'warning', href: '/requests/new' },
  { label: 'Add appointment', icon: 'cafe-outline', tone: 'accent', href: '/appointments/new' },
  { label: 'Add client', icon: 'person-add-outline', tone: 'success', href: '/clients/new' },
] as const;

export function ShortcutsCard({ title }: CardProps) {
  return (
    <>
      <SectionHeader title={title} />
      <View className="flex-row flex-wrap gap-3">
        {SHORTCUTS.map(({ label, icon, tone, href }) => (
          <Pressable
            key={href}
            role="button"
            onPress={() => router.push(href)}
            className="grow basis-2/5 active:opacity-60"
          >
            <Card className="grow gap-2 p-3.5">
              <IconTile icon={icon} tone={tone} />
              <Text weight="medium">{label}</Text>
            </Card>
          </Pressable>
        ))}
      </View>
    </>
  );
}
