export { EventShareScreen } from './screens/EventShareScreen';
