import type { CalendarNavigation } from '../hooks/useCalendarNavigation';
import type { CalendarRecords } from '../utils/calendar-entries';

export interface CalendarViewProps {
  navigation: CalendarNavigation;
  records: CalendarRecords;
}
