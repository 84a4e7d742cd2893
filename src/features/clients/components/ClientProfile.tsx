import { View } from 'react-native';
import { UnsyncedBadge } from '@/components/records/UnsyncedBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { ClientRecord } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';
import { createEmailUrl, createPhoneUrl } from '@/utils/contact-urls';

interface ContactDetailProps {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
}

/** Unlike a `ListRow`, it shows `value` in full and lets the user copy it. */
function ContactDetail({ label, value, icon, tone }: ContactDetailProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text selectable variant="row">
          {value}
        </Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
    </View>
  );
}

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
            <ContactDetail label="Phone" value={phone} icon="call-outline" tone="success" />
          ) : null}
          {email ? (
            <ContactDetail label="E-mail address" value={email} icon="mail-outline" tone="info" />
          ) : null}
        </ListCard>
      )}
    </>
  );
}
