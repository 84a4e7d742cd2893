export { CalendarScreen } from './screens/CalendarScreen';
