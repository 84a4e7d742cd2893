import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { ClientRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { UnsyncedIcon } from './UnsyncedBadge';

interface ClientRowProps {
  client: ClientRecord;
  /** Follows the company. Without either, the row shows the phone number or e-mail address. */
  detail?: string;
  onPress: () => void;
}

export function ClientRow({ client, detail, onPress }: ClientRowProps) {
  return (
    <ListRow
      title={client.name}
      subtitle={joinDetails([client.company, detail]) || (client.phone ?? client.email)}
      leading={<Avatar name={client.name} />}
      trailing={
        <>
          <UnsyncedIcon recordId={client.id} />
          <Icon name="chevron-forward" size={18} />
        </>
      }
      onPress={onPress}
    />
  );
}
