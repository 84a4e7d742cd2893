export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
