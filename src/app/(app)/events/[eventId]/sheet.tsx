export { EventSheetScreen as default } from '@/features/event-sheet';
