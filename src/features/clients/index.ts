export { ClientDetailScreen } from './screens/ClientDetailScreen';
export { ClientEditorScreen } from './screens/ClientEditorScreen';
export { ClientListScreen } from './screens/ClientListScreen';
