export { DashboardEditorScreen as default } from '@/features/dashboard';
