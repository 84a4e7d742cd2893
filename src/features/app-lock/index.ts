export { AppLock } from './components/AppLock';
export { BiometricsCard } from './components/BiometricsCard';
