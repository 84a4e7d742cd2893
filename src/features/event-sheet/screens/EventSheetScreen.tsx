import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import type { EventRecord } from '@/services/api/generated';
import { showToast } from '@/utils/toast';
import { SheetContents } from '../components/SheetContents';
import { createSheetDocument } from '../utils/sheet-document';
import { selectSheetView, type SheetAudience } from '../utils/sheet-view';

const AUDIENCE_OPTIONS = [
  { value: 'crew', label: 'For the crew' },
  { value: 'client', label: 'For the client' },
] as const;

const AUDIENCE_DESCRIPTIONS: Record<SheetAudience, string> = {
  crew: 'Everything for the day in one PDF, with your internal notes but no fees or costs.',
  client: 'Only what the share page shows: no internal notes, contacts, equipment or money.',
};

function SheetOptions({ event }: { event: EventRecord }) {
  const { pdfExporter } = useServices();
  const formatter = useFormatter();
  const [audience, setAudience] = useState<SheetAudience>('crew');
  const [isSharing, setIsSharing] = useState(false);
  const { store } = useWorkspace();
  const view = useAppSelector((state) => selectSheetView(state, event, audience, formatter));

  function shareSheet() {
    setIsSharing(true);
    pdfExporter
      .sharePdf(createSheetDocument(store.getState(), event, audience, formatter))
      .catch(() => showToast("The PDF couldn't be made. Try again.", 'error'))
      .finally(() => setIsSharing(false));
  }

  return (
    <>
      <ScrollContent>
        <SegmentedControl
          options={AUDIENCE_OPTIONS}
          selectedValue={audience}
          onSelect={setAudience}
        />
        <View className="mt-1">
          <Text role="heading" variant="heading">
            {event.title}
          </Text>
          <Text color="secondary">{AUDIENCE_DESCRIPTIONS[audience]}</Text>
        </View>
        <SheetContents view={view} audience={audience} />
      </ScrollContent>
      <View className="border-t border-border px-4 py-3">
        <Button
          label="Share or print PDF"
          icon="share-outline"
          isLoading={isSharing}
          onPress={shareSheet}
        />
      </View>
    </>
  );
}

export function EventSheetScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useRecord('event', eventId);
  if (!event) return <MissingRecordLayout recordName="event" />;

  return (
    <DetailLayout title="Event sheet">
      <SheetOptions event={event} />
    </DetailLayout>
  );
}
