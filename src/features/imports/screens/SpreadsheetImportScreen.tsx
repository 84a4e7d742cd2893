import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWorkspace } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { NotFoundScreen } from '@/layouts/NotFoundScreen';
import type { ImportPreview } from '@/services/api/generated';
import { ImportIntroduction } from '../components/ImportIntroduction';
import { ImportProgress } from '../components/ImportProgress';
import { SpreadsheetReview } from '../components/SpreadsheetReview';
import {
  SPREADSHEET_ENTITY_TYPES,
  SPREADSHEET_TYPES,
  type SpreadsheetEntityType,
} from '../constants/spreadsheet-types';
import { useFileImport } from '../hooks/useFileImport';
import { useImportSubmission } from '../hooks/useImportSubmission';
import { createImportDrafts } from '../utils/create-import-drafts';

function SpreadsheetImport({ entityType }: { entityType: SpreadsheetEntityType }) {
  const { store } = useWorkspace();
  const fileImport = useFileImport(entityType);
  const { isSubmitting, submitDrafts } = useImportSubmission();
  const [importedPreview, setImportedPreview] = useState<ImportPreview>();
  const { loadedFile } = fileImport;

  function importRecords(preview: ImportPreview) {
    void submitDrafts(createImportDrafts(store.getState(), preview), () => {
      setImportedPreview(preview);
      fileImport.clearFile();
    });
  }

  if (importedPreview) {
    return (
      <ImportProgress
        entityType={entityType}
        preview={importedPreview}
        onRestart={() => setImportedPreview(undefined)}
      />
    );
  }
  if (!loadedFile) {
    return (
      <ImportIntroduction spreadsheetType={SPREADSHEET_TYPES[entityType]} fileImport={fileImport} />
    );
  }
  return (
    <SpreadsheetReview
      entityType={entityType}
      fileImport={fileImport}
      loadedFile={loadedFile}
      isSubmitting={isSubmitting}
      onSubmit={() => importRecords(loadedFile.preview)}
    />
  );
}

export function SpreadsheetImportScreen() {
  const params = useLocalSearchParams<{ entityType: string }>();
  const entityType = SPREADSHEET_ENTITY_TYPES.find((type) => type === params.entityType);
  if (!entityType) return <NotFoundScreen />;

  return (
    <DetailLayout title={`Import ${SPREADSHEET_TYPES[entityType].title.toLowerCase()}`}>
      <SpreadsheetImport entityType={entityType} />
    </DetailLayout>
  );
}
