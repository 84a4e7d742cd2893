import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount, joinDetails } from '@/utils/text';
import type { SheetAudience, SheetView } from '../utils/sheet-view';

interface SheetSection {
  title: string;
  icon: IconName;
  /** Empty if the sheet omits the section for lack of content. */
  summary: string;
  isCrewOnly?: boolean;
}

function summariseCount(count: number, noun: string): string {
  return count === 0 ? '' : formatCount(count, noun);
}

function listSections(view: SheetView): SheetSection[] {
  const musicCounts = view.musicLists.map(
    ({ list, entries }) => `${entries.length} ${list === 'avoid' ? 'to avoid' : 'wanted'}`,
  );
  const lineCount = view.packingGroups.flatMap((group) => group.lines).length;
  return [
    {
      title: 'When and where',
      icon: 'location-outline',
      summary: joinDetails([view.schedule, view.venue]),
    },
    {
      title: 'Contacts',
      icon: 'people-outline',
      summary: view.contacts.map(({ name }) => name).join(', '),
      isCrewOnly: true,
    },
    {
      title: 'Internal notes',
      icon: 'lock-closed-outline',
      summary: view.internalNotes,
      isCrewOnly: true,
    },
    {
      title: 'Running order',
      icon: 'time-outline',
      summary: summariseCount(view.steps.length, 'step'),
    },
    {
      title: 'Music',
      icon: 'musical-notes-outline',
      summary: joinDetails([...musicCounts, view.musicNote && 'Preferences']),
    },
    {
      title: 'Packing list',
      icon: 'checkbox-outline',
      summary: summariseCount(lineCount, 'line'),
      isCrewOnly: true,
    },
  ];
}

export function SheetContents({ view, audience }: { view: SheetView; audience: SheetAudience }) {
  const sections = listSections(view).filter(
    ({ isCrewOnly }) => audience === 'crew' || !isCrewOnly,
  );
  return (
    <ListCard>
      {sections.map(({ title, icon, summary }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={summary || "Nothing yet, so it's left out"}
          leading={<IconTile icon={icon} tone={summary ? 'info' : 'neutral'} />}
        />
      ))}
    </ListCard>
  );
}
