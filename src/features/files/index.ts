export { EventFilesScreen } from './screens/EventFilesScreen';
