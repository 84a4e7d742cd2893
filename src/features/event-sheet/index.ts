export { EventSheetScreen } from './screens/EventSheetScreen';
