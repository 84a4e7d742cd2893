export { OrganisationEditorScreen } from './screens/OrganisationEditorScreen';
export { OrganisationSetupScreen } from './screens/OrganisationSetupScreen';
export { TeamScreen } from './screens/TeamScreen';
