export { OrganisationEditorScreen as default } from '@/features/organisation';
