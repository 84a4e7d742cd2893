export { RunningOrderScreen as default } from '@/features/running-order';
