export { NotFoundScreen as default } from '@/layouts/NotFoundScreen';
