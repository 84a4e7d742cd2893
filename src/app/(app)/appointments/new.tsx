export { AppointmentEditorScreen as default } from '@/features/appointments';
