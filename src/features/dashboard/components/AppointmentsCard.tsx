import { AppointmentRow } from '@/components/records/AppointmentRow';
import { ListCard } from '@/components/ui/Card';
import { useAppSelector } from '@/hooks/useWorkspace';
import { selectAppointmentsOnDate } from '../utils/card-selectors';
import { CardSection, EmptyRow, type CardProps } from './CardSection';

export function AppointmentsCard({ title, today }: CardProps) {
  const appointments = useAppSelector((state) => selectAppointmentsOnDate(state, today));
  return (
    <CardSection title={title} href="/calendar">
      <ListCard>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
        {appointments.length === 0 && (
          <EmptyRow
            icon="cafe-outline"
            title="Nothing today"
            subtitle="Add a meeting or a venue visit."
            href={`/appointments/new?date=${today}`}
          />
        )}
      </ListCard>
    </CardSection>
  );
}
