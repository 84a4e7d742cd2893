export { LiveModeScreen as default } from '@/features/live-mode';
