export { EventDetailLayout } from './screens/EventDetailLayout';
export { EventEditorScreen } from './screens/EventEditorScreen';
export { EventListScreen } from './screens/EventListScreen';
export { EventOverviewScreen } from './screens/EventOverviewScreen';
