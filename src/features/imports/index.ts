export { PlaylistActions } from './components/PlaylistActions';
export { ImportExportScreen } from './screens/ImportExportScreen';
export { PlaylistImportScreen } from './screens/PlaylistImportScreen';
export { SpreadsheetImportScreen } from './screens/SpreadsheetImportScreen';
