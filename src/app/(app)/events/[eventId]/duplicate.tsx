export { DuplicateEventScreen as default } from '@/features/events';
