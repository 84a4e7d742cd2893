export { EventOverviewScreen as default } from '@/features/events';
