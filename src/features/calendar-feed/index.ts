export { CalendarFeedScreen } from './screens/CalendarFeedScreen';
