import { Sheet } from '@/components/sheets/Sheet';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ENTRY_STYLES } from '../constants/entry-styles';
import type { CalendarFilters } from '../hooks/useCalendarRecords';

interface FilterSheetProps {
  filters: CalendarFilters;
  onChange: (filters: CalendarFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps) {
  const { icon, tone } = ENTRY_STYLES.cancelled;
  return (
    <Sheet title="Filters" onClose={onClose}>
      <ListCard>
        <SwitchRow
          label="Show cancelled"
          description="Include the events that were called off."
          leading={<IconTile icon={icon} tone={tone} />}
          value={filters.isCancelledShown}
          onValueChange={(isCancelledShown) => onChange({ ...filters, isCancelledShown })}
        />
      </ListCard>
    </Sheet>
  );
}
