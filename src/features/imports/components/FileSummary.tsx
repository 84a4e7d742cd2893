import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FileImport, LoadedFile } from '../hooks/useFileImport';
import { FileErrorNotice } from './FileErrorNotice';
import { SourceCard } from './SourceCard';

interface FileSummaryProps {
  fileImport: FileImport;
  loadedFile: LoadedFile;
  summary: string;
}

export function FileSummary({ fileImport, loadedFile, summary }: FileSummaryProps) {
  const { sheetNames, sheetName, missingFields } = loadedFile.preview;
  const sheetPicker = useDisclosure();

  return (
    <>
      <SourceCard
        icon="grid-outline"
        title={loadedFile.file.name}
        summary={fileImport.progressText ?? summary}
        isLoading={fileImport.isLoading}
        action={{
          label: 'Change',
          accessibilityLabel: 'Change file',
          onPress: fileImport.chooseFile,
        }}
      >
        {sheetNames.length > 1 && (
          <ListRow
            title={`Sheet: ${sheetName}`}
            subtitle={`One of ${sheetNames.length} in this workbook`}
            onPress={sheetPicker.open}
          />
        )}
      </SourceCard>
      <FileErrorNotice fileImport={fileImport} />
      {missingFields.length > 0 && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={`Where is the ${missingFields.join(' and the ')}?`}
          message="Tap a column below to say what it holds."
        />
      )}
      {sheetPicker.isOpen && (
        <ActionSheet
          title="Choose a sheet"
          onClose={sheetPicker.close}
          actions={sheetNames.map((name) => ({
            label: name,
            icon: name === sheetName ? 'checkmark' : 'grid-outline',
            onPress: () => fileImport.selectSheet(name),
          }))}
        />
      )}
    </>
  );
}
