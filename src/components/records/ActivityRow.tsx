import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { formatActivityDescription } from '@/domain/activity-description';
import { getRecordHref } from '@/domain/record-links';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { ActivityEntry } from '@/services/api/generated';
import type { EntityType } from '@/services/api/records';
import type { Tone } from '@/theme/colors';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ConflictSheet } from './ConflictSheet';

interface TileStyle {
  icon: IconName;
  tone: Tone;
}

const ACTION_TILES: Partial<Record<ActivityEntry['action'], TileStyle>> = {
  conflict: { icon: 'git-compare-outline', tone: 'danger' },
  delete: { icon: 'trash-outline', tone: 'neutral' },
  lock: { icon: 'lock-closed-outline', tone: 'danger' },
};

const ENTITY_TILES: Partial<Record<EntityType, TileStyle>> = {
  attachment: { icon: 'document-text-outline', tone: 'success' },
  client: { icon: 'person-outline', tone: 'accent' },
  request: { icon: 'mail-outline', tone: 'warning' },
};

const EVENT_TILE: TileStyle = { icon: 'musical-notes-outline', tone: 'info' };

interface ActivityRowProps {
  entry: ActivityEntry;
  timeLabel: string;
  isUnread?: boolean;
}

/** Opens the entry's record, or the comparison of a conflict. */
export function ActivityRow({ entry, timeLabel, isUnread = entry.isUnread }: ActivityRowProps) {
  const href = useAppSelector((state) => getRecordHref(state, entry));
  const isOwnAction = useAppSelector((state) => state.identity.userId === entry.actorId);
  // The entry, not a flag: a list may recycle this row while the sheet is open.
  const [openConflict, setOpenConflict] = useState<ActivityEntry>();
  const description = formatActivityDescription(entry, useFormatter());
  const isConflict = entry.action === 'conflict';
  const openRecord = href === undefined ? undefined : () => router.push(href);

  return (
    <>
      <ListRow
        title={entry.entityLabel}
        subtitle={`${isOwnAction ? 'You' : entry.actorName} ${description}`}
        leading={
          <IconTile
            {...(ACTION_TILES[entry.action] ?? ENTITY_TILES[entry.entityType] ?? EVENT_TILE)}
          />
        }
        trailing={
          <View className="items-end gap-2 self-start pt-0.5">
            <Text variant="caption" color="secondary">
              {timeLabel}
            </Text>
            {isUnread && (
              <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-info" />
            )}
          </View>
        }
        onPress={isConflict ? () => setOpenConflict(entry) : openRecord}
      >
        {href === undefined && entry.action !== 'delete' && (
          <View className="mt-1 flex-row">
            <Badge label="Deleted since" tone="neutral" />
          </View>
        )}
        {isConflict && (
          <Text variant="caption" weight="medium" color="info" className="mt-0.5">
            See your version
          </Text>
        )}
      </ListRow>
      {openConflict && (
        <ConflictSheet entry={openConflict} onClose={() => setOpenConflict(undefined)} />
      )}
    </>
  );
}
