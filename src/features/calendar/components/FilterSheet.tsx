import { Sheet } from '@/components/sheets/Sheet';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { selectIsTeam } from '@/domain/staffing';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ENTRY_STYLES } from '../constants/entry-styles';
import type { CalendarFilters } from '../hooks/useCalendarRecords';

interface FilterSheetProps {
  filters: CalendarFilters;
  onChange: (filters: CalendarFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps) {
  const isTeam = useAppSelector(selectIsTeam);
  const { icon, tone } = ENTRY_STYLES.cancelled;
  return (
    <Sheet title="Filters" onClose={onClose}>
      <ListCard>
        {isTeam && (
          <SwitchRow
            label="Mine"
            description="Only the events you work."
            leading={<IconTile icon="person-outline" />}
            value={filters.isMineOnly}
            onValueChange={(isMineOnly) => onChange({ ...filters, isMineOnly })}
          />
        )}
        <SwitchRow
          label="Show cancelled"
          description="Events that were called off."
          leading={<IconTile icon={icon} tone={tone} />}
          value={filters.isCancelledShown}
          onValueChange={(isCancelledShown) => onChange({ ...filters, isCancelledShown })}
        />
      </ListCard>
    </Sheet>
  );
}
