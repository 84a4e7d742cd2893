export { OrganisationSetupScreen as default } from '@/features/organisation';
