export { EventDetailLayout as default } from '@/features/events';
