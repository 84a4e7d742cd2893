export { RequestFormScreen as default } from '@/features/requests';
