export { RequestList } from './components/RequestList';
export { RequestDetailScreen } from './screens/RequestDetailScreen';
export { RequestEditorScreen } from './screens/RequestEditorScreen';
export { RequestFormScreen } from './screens/RequestFormScreen';
