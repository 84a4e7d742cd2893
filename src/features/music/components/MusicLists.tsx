import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MusicEntryRow } from '@/components/records/MusicEntryRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardSegment } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { findAvoidedArtist, MUSIC_LIST_STYLES, type MusicList } from '@/domain/music-entries';
import { ListContent } from '@/layouts/ListContent';
import type { MusicEntryRecord } from '@/services/api/generated';
import { formatNumber } from '@/utils/text';
import { createMusicRows, type MusicRow } from '../utils/music-rows';

const EMPTY_MESSAGES: Record<MusicList, string> = {
  wanted: 'Search above for the tracks that the client wants to hear.',
  avoid: 'Add the tracks and artists that must not be played.',
};

interface MusicListsProps {
  entries: MusicEntryRecord[];
  footer: ReactElement;
  onAddManually: (list: MusicList) => void;
  onPressEntry: (entry: MusicEntryRecord) => void;
}

export function MusicLists({ entries, footer, onAddManually, onPressEntry }: MusicListsProps) {
  const [expandedLists, setExpandedLists] = useState<MusicList[]>([]);
  const rows = useMemo(() => createMusicRows(entries, expandedLists), [entries, expandedLists]);

  function renderRow({ item: row }: { item: MusicRow }) {
    switch (row.type) {
      case 'heading': {
        const { label } = MUSIC_LIST_STYLES[row.list];
        return (
          <View className="py-3">
            <SectionHeader
              title={`${label} · ${formatNumber(row.entryCount)}`}
              action={{
                label: 'Add manually',
                accessibilityLabel: `Add manually to ${label}`,
                onPress: () => onAddManually(row.list),
              }}
            />
          </View>
        );
      }
      case 'entry': {
        const { entry, isFirst, isLast } = row;
        const isByAvoidedArtist = entry.list === 'wanted' && !!findAvoidedArtist(entries, entry);
        return (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <MusicEntryRow
              entry={entry}
              isByAvoidedArtist={isByAvoidedArtist}
              onPress={() => onPressEntry(entry)}
            />
          </CardSegment>
        );
      }
      case 'expand':
        return (
          <CardSegment isFirst={false} isLast>
            <Button
              label={`Show all ${formatNumber(row.entryCount)}`}
              variant="plain"
              onPress={() => setExpandedLists([...expandedLists, row.list])}
            />
          </CardSegment>
        );
      case 'empty':
        return (
          <Card>
            <Text color="secondary">{EMPTY_MESSAGES[row.list]}</Text>
          </Card>
        );
    }
  }

  return (
    <ListContent
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
