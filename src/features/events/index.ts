export { EventList } from './components/EventList';
export { DuplicateEventScreen } from './screens/DuplicateEventScreen';
export { EventDetailLayout } from './screens/EventDetailLayout';
export { EventEditorScreen } from './screens/EventEditorScreen';
export { EventOverviewScreen } from './screens/EventOverviewScreen';
