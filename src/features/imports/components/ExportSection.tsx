import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { selectIsOwner } from '@/domain/organisation-selectors';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import { downloadFile } from '@/services/api/file-download';
import type { ExportWorkbookData } from '@/services/api/generated';

const WORKBOOK_PATH: ExportWorkbookData['url'] = '/exports/workbook';

export function ExportSection() {
  const { fileTransfer, shareSheet } = useServices();
  const workspace = useWorkspace();
  const isOwner = useAppSelector(selectIsOwner);
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function exportWorkbook() {
    setIsExporting(true);
    setError(undefined);
    try {
      // The server writes the workbook, so it needs this phone's edits first.
      await workspace.sync();
      const fileUri = await downloadFile(workspace.client, fileTransfer, WORKBOOK_PATH);
      await shareSheet.shareFile(fileUri, `Cuebook ${today}.xlsx`);
    } catch (caughtError) {
      setError(caughtError);
    }
    setIsExporting(false);
  }

  return (
    <>
      <SectionHeader title="Export" />
      <ListCard>
        {isOwner ? (
          <ListRow
            title={isExporting ? 'Preparing your workbook…' : 'Export everything'}
            subtitle="One Excel workbook, with a sheet for each kind of record"
            leading={<IconTile icon="download-outline" tone="success" />}
            trailing={isExporting ? <ActivityIndicator /> : <Icon name="share-outline" />}
            onPress={isExporting ? undefined : () => void exportWorkbook()}
          />
        ) : (
          <ListRow
            title="Export everything"
            subtitle="Only the Owner can export the organisation’s records"
            leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
          />
        )}
      </ListCard>
      <ErrorNotice error={error} onRetry={() => void exportWorkbook()} />
    </>
  );
}
