export { TeamScreen as default } from '@/features/organisation';
