import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { NotesCard } from '@/components/records/NotesCard';
import { CardSegment } from '@/components/ui/CardSegment';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMusicEntries } from '@/hooks/useMusicEntries';
import { ListContent } from '@/layouts/ListContent';
import type { EventRecord, MusicEntryRecord } from '@/services/api/generated';
import { findRequestedEntries } from '../utils/guest-request';
import { AvoidCard } from './AvoidCard';
import { RequestVerdict } from './RequestVerdict';
import { TimelineSection } from './TimelineSection';
import { WantedRow } from './WantedRow';

const MAX_REQUEST_LENGTH = 200;

export function LiveBoard({ event, now }: { event: EventRecord; now: Date }) {
  const entries = useMusicEntries(event.id);
  const [request, setRequest] = useState('');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasRequest = request.trim() !== '';
  const listRef = useRef<FlashListRef<MusicEntryRecord>>(null);

  // While the user types, the field moves to the top so that its answer is above the keyboard.
  const isTyping = hasRequest || isKeyboardVisible;
  useEffect(() => {
    if (isTyping) listRef.current?.scrollToTop();
  }, [isTyping]);

  const shownEntries = useMemo(
    () => (hasRequest ? findRequestedEntries(entries, request) : entries),
    [entries, request, hasRequest],
  );
  const wantedEntries = shownEntries.filter((entry) => entry.list === 'wanted');
  const unplayedEntries = wantedEntries.filter((entry) => !entry.played);
  const rows = [...unplayedEntries, ...wantedEntries.filter((entry) => entry.played)];
  const avoidedEntries = entries.filter((entry) => entry.list === 'avoid');

  const header = (
    <View className="gap-3 pb-3">
      {!isTyping && <TimelineSection event={event} now={now} />}
      <SearchField
        placeholder="A guest asks for…"
        maxLength={MAX_REQUEST_LENGTH}
        value={request}
        onChangeText={setRequest}
      />
      {hasRequest && (
        <RequestVerdict request={request} entries={entries} requestedEntries={shownEntries} />
      )}
      {rows.length > 0 && (
        <SectionHeader
          title={hasRequest ? 'On the Wanted list' : `Still to play · ${unplayedEntries.length}`}
        />
      )}
    </View>
  );
  const footer = (
    <View className={`gap-3 ${rows.length > 0 ? 'pt-3' : ''}`}>
      {entries.length === 0 && (
        <Notice
          tone="info"
          icon="musical-notes-outline"
          title="No music yet"
          message="The Wanted and Avoid lists show here."
          action={{
            label: 'Open Music',
            onPress: () => router.replace(`/events/${event.id}/music`),
          }}
        />
      )}
      <AvoidCard entries={avoidedEntries} />
      <NotesCard label="Preferences" icon="musical-notes-outline" text={event.musicNote} />
    </View>
  );

  return (
    <ListContent
      ref={listRef}
      data={rows}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <WantedRow entry={item} />
        </CardSegment>
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListFooterComponent={hasRequest ? null : footer}
      contentContainerStyle={{ padding: 16 }}
    />
  );
}
