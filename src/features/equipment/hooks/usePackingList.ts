import {
  isLineChecked,
  selectPackingList,
  type PackingLine,
  type PackingStage,
} from '@/domain/packing-list';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useWorkspace';
import { draftCreate, draftDelete } from '@/sync/mutation-drafts';

export function usePackingList(eventId: string) {
  const { generateId, haptics } = useServices();
  const saveMutations = useSaveMutations();
  const groups = useAppSelector((state) => selectPackingList(state, eventId));
  const allLines = groups.flatMap((group) => group.entries);

  function checkLines(lines: PackingLine[], stage: PackingStage): void {
    const drafts = lines.map(({ id, kind, quantity }) =>
      draftCreate('packingCheck', generateId(), {
        eventId,
        itemId: kind === 'item' ? id : null,
        subRentalId: kind === 'subRental' ? id : null,
        stage,
        quantity,
      }),
    );
    haptics.playSelection();
    void saveMutations(drafts);
  }

  /** Deletes every check of the stage, including those of colleagues. */
  function uncheckLine(line: PackingLine, stage: PackingStage): void {
    const checks = line.checks.filter((check) => check.stage === stage);
    haptics.playSelection();
    void saveMutations(checks.map((check) => draftDelete('packingCheck', check.id)));
  }

  return {
    groups,
    lineCount: allLines.length,
    checkedCounts: {
      loaded: allLines.filter((line) => isLineChecked(line, 'loaded')).length,
      returned: allLines.filter((line) => isLineChecked(line, 'returned')).length,
    },
    checkLines,
    uncheckLine,
  };
}
