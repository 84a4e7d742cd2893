export { RunningOrderScreen } from './screens/RunningOrderScreen';
