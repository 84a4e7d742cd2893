import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { selectIsOwner, selectOrganisation } from '@/domain/organisation-selectors';
import { useSignedInSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useWorkspace';
import { Header } from '@/layouts/Header';
import { ScrollContent } from '@/layouts/ScrollContent';
import type { Tone } from '@/theme/colors';
import { navigateBack } from '@/utils/navigation';
import { joinDetails } from '@/utils/text';
import { SyncStatusCard } from '../components/SyncStatusCard';

interface MenuEntry {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  href: string;
}

const MENU_ENTRIES: MenuEntry[] = [
  {
    title: 'Finance',
    subtitle: 'Revenue, margins and who owes what',
    icon: 'bar-chart-outline',
    tone: 'success',
    href: '/finance',
  },
  {
    title: 'Import and export',
    subtitle: 'Spreadsheets in, one workbook out',
    icon: 'swap-vertical-outline',
    tone: 'accent',
    href: '/import',
  },
  {
    title: 'Settings',
    subtitle: 'Your account, your team and this phone',
    icon: 'settings-outline',
    tone: 'neutral',
    href: '/settings',
  },
];

export function MenuScreen() {
  const insets = useSafeAreaInsets();
  const { user } = useSignedInSession();
  const organisation = useAppSelector(selectOrganisation);
  const isOwner = useAppSelector(selectIsOwner);

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <Header
        isBlue
        title="Menu"
        leading={
          <IconButton icon="close" label="Close" color="on-primary" onPress={navigateBack} />
        }
      >
        <View className="flex-row items-center gap-4 px-4 pb-6 pt-2">
          <Avatar name={user.displayName} size="large" />
          <View className="flex-1">
            <Text variant="title" color="on-primary" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text color="on-primary" numberOfLines={2}>
              {organisation
                ? joinDetails([isOwner ? 'Owner' : 'Member', organisation.name])
                : user.email}
            </Text>
          </View>
        </View>
      </Header>
      <ScrollContent>
        <ListCard>
          {MENU_ENTRIES.map(({ title, subtitle, icon, tone, href }) => (
            <ListRow
              key={href}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => router.push(href)}
            />
          ))}
        </ListCard>
        <SyncStatusCard />
      </ScrollContent>
    </View>
  );
}
