import { ContactButtons } from '@/components/records/ContactButtons';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { RequestRecord } from '@/services/api/generated';

export function RequestDetailsCard({ request }: { request: RequestRecord }) {
  const { contactName, phone, email, wishedDate } = request;
  const { formatFullDate } = useFormatter();
  return (
    <ListCard>
      <ListRow
        title={contactName}
        leading={<Avatar name={contactName} />}
        actions={<ContactButtons name={contactName} phone={phone} email={email} />}
      >
        <Text selectable variant="caption" color="secondary">
          {[phone, email].filter(Boolean).join('\n')}
        </Text>
      </ListRow>
      <ListRow
        title={wishedDate ? formatFullDate(wishedDate) : 'No date yet'}
        subtitle="Wished date"
        leading={<IconTile icon="calendar-outline" />}
      />
    </ListCard>
  );
}
