import { router } from 'expo-router';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { selectOrganisation } from '@/domain/organisation-selectors';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import { joinDetails } from '@/utils/text';

export function OrganisationSection() {
  const organisation = useAppSelector(selectOrganisation);
  const memberCount = useRecords('membership').length;
  if (!organisation) return null;

  return (
    <>
      <SectionHeader title="Organisation" />
      <ListCard>
        <ListRow
          title={organisation.name}
          subtitle={joinDetails([
            organisation.currency,
            organisation.timeZone.replaceAll('_', ' '),
          ])}
          leading={<IconTile icon="business-outline" tone="accent" />}
          onPress={() => router.navigate('/settings/organisation/edit')}
        />
        <ListRow
          title="Team"
          subtitle={memberCount > 1 ? `${memberCount} members` : 'Invite the people you work with'}
          leading={<IconTile icon="people-outline" tone="success" />}
          onPress={() => router.navigate('/settings/team')}
        />
      </ListCard>
    </>
  );
}
