import { router } from 'expo-router';
import { View } from 'react-native';
import { describeConflict } from '@/domain/conflicts';
import { formatFieldValues } from '@/domain/field-text';
import { getRecordHref } from '@/domain/record-links';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { ActivityEntry } from '@/services/api/generated';
import type { FieldValues } from '@/services/api/records';
import type { MutationDraft } from '@/sync/mutation-drafts';
import { areEqualAsJson } from '@/utils/collections';
import { showToast } from '@/utils/toast';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const NOTICES = {
  deleted: { tone: 'neutral', icon: 'trash-outline', message: 'This has since been deleted.' },
  restored: { tone: 'success', icon: 'checkmark-circle-outline', message: 'Your version is back.' },
  referenceDeleted: {
    tone: 'neutral',
    icon: 'information-circle-outline',
    message:
      "Your version names someone or something that has since been removed, so it can't be restored.",
  },
  statusCannotMoveBack: {
    tone: 'neutral',
    icon: 'information-circle-outline',
    message: "The event can't go back to that status.",
  },
} as const;

function VersionCard({ title, values }: { title: string; values: FieldValues }) {
  const fields = formatFieldValues(values, useFormatter());
  if (fields.length === 0) return null;
  return (
    <Card className="gap-2 p-4">
      <Text weight="bold">{title}</Text>
      {fields.map(({ label, text }) => (
        <View key={label}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text selectable variant="row">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

interface ConflictSheetProps {
  entry: ActivityEntry;
  onClose: () => void;
}

export function ConflictSheet({ entry, onClose }: ConflictSheetProps) {
  const saveMutations = useSaveMutations();
  const href = useAppSelector((state) => getRecordHref(state, entry));
  const { overwrittenValues, currentValues, restoration } = useAppSelector(
    (state) => describeConflict(state, entry),
    areEqualAsJson,
  );

  async function restoreValues(draft: MutationDraft) {
    if (!(await saveMutations([draft]))) return;
    onClose();
    showToast('Your version is restored');
  }

  function openRecord(recordHref: string) {
    onClose();
    router.push(recordHref);
  }

  return (
    <Sheet title={entry.entityLabel} onClose={onClose}>
      <Text color="secondary">Two changes crossed, and the later one was kept.</Text>
      <VersionCard title="Your version" values={overwrittenValues} />
      {currentValues && <VersionCard title="Saved now" values={currentValues} />}
      {typeof restoration === 'string' ? (
        <Notice {...NOTICES[restoration]} />
      ) : (
        <Button label="Restore my version" onPress={() => void restoreValues(restoration)} />
      )}
      {href ? (
        <Button label="See details" variant="plain" onPress={() => openRecord(href)} />
      ) : null}
    </Sheet>
  );
}
