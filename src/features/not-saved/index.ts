export { NotSavedScreen } from './screens/NotSavedScreen';
