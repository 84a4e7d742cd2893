export { EventShareScreen as default } from '@/features/share-page';
