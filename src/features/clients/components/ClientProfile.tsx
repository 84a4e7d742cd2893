import { View } from 'react-native';
import { UnsyncedBadge } from '@/components/records/UnsyncedBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { ClientRecord } from '@/services/api/generated';
import { createEmailUrl, createPhoneUrl } from '@/utils/contact-urls';

export function ClientProfile({ client }: { client: ClientRecord }) {
  const openLink = useOpenLink();
  const { id, name, company, phone, email } = client;
  const hasContactDetails = Boolean(phone ?? email);

  return (
    <>
      <Card className="items-center gap-3 p-4 pt-5">
        <Avatar name={name} size="large" />
        <View className="self-stretch">
          <Text variant="title" className="text-center">
            {name}
          </Text>
          {company ? (
            <Text color="secondary" className="text-center">
              {company}
            </Text>
          ) : null}
        </View>
        <UnsyncedBadge recordId={id} />
        {hasContactDetails && (
          <View className="flex-row gap-3 self-stretch">
            {phone ? (
              <Button
                label="Call"
                icon="call-outline"
                className="flex-1"
                onPress={() => openLink(createPhoneUrl(phone))}
              />
            ) : null}
            {email ? (
              <Button
                label="E-mail"
                icon="mail-outline"
                variant="secondary"
                className="flex-1"
                onPress={() => openLink(createEmailUrl(email))}
              />
            ) : null}
          </View>
        )}
      </Card>
      {hasContactDetails && (
        <ListCard>
          {phone ? (
            <ListRow
              title={phone}
              subtitle="Phone"
              leading={<IconTile icon="call-outline" tone="success" />}
            />
          ) : null}
          {email ? (
            <ListRow
              title={email}
              subtitle="E-mail address"
              leading={<IconTile icon="mail-outline" />}
            />
          ) : null}
        </ListCard>
      )}
    </>
  );
}
