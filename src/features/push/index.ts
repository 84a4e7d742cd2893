export { PushNotificationHandler } from './components/PushNotificationHandler';
