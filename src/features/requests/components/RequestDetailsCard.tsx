import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { RequestRecord } from '@/services/api/generated';
import { createEmailUrl, createPhoneUrl } from '@/utils/contact-urls';

export function RequestDetailsCard({ request }: { request: RequestRecord }) {
  const { contactName, phone, email, wishedDate } = request;
  const { formatFullDate } = useFormatter();
  const openLink = useOpenLink();
  return (
    <ListCard>
      <ListRow title={contactName} leading={<Avatar name={contactName} />} />
      {phone ? (
        <ListRow
          title="Call"
          titleColor="info"
          trailing={null}
          subtitle={phone}
          leading={<IconTile icon="call-outline" tone="success" />}
          onPress={() => openLink(createPhoneUrl(phone))}
        />
      ) : null}
      {email ? (
        <ListRow
          title="E-mail"
          titleColor="info"
          trailing={null}
          subtitle={email}
          leading={<IconTile icon="mail-outline" />}
          onPress={() => openLink(createEmailUrl(email))}
        />
      ) : null}
      <ListRow
        title={wishedDate ? formatFullDate(wishedDate) : 'No date yet'}
        subtitle="Wished date"
        leading={<IconTile icon="calendar-outline" />}
      />
    </ListCard>
  );
}
