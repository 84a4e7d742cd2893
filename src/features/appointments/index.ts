export { AppointmentDetailScreen } from './screens/AppointmentDetailScreen';
export { AppointmentEditorScreen } from './screens/AppointmentEditorScreen';
