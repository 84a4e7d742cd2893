export { DashboardEditorScreen } from './screens/DashboardEditorScreen';
export { DashboardScreen } from './screens/DashboardScreen';
