export { LiveModeScreen } from './screens/LiveModeScreen';
