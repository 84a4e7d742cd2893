export { MusicScreen } from './screens/MusicScreen';
