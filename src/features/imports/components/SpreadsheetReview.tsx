import { useMemo } from 'react';
import { ScrollContent } from '@/layouts/ScrollContent';
import { formatCount, joinDetails } from '@/utils/text';
import { SPREADSHEET_TYPES, type SpreadsheetEntityType } from '../constants/spreadsheet-types';
import type { FileImport, LoadedFile } from '../hooks/useFileImport';
import { DateOrderQuestion } from './DateOrderQuestion';
import { FileSummary } from './FileSummary';
import { ImportRecordRow } from './ImportRecordRow';
import { ImportReview } from './ImportReview';

interface SpreadsheetReviewProps {
  entityType: SpreadsheetEntityType;
  fileImport: FileImport;
  loadedFile: LoadedFile;
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function SpreadsheetReview(props: SpreadsheetReviewProps) {
  const { entityType, fileImport, loadedFile, isSubmitting, onSubmit } = props;
  const { preview, options } = loadedFile;
  const { ambiguousDate, clientUpdates, duplicateCount, validationErrors } = preview;
  const records = useMemo(
    () => preview.records.filter((record) => record.entityType === entityType),
    [preview, entityType],
  );
  const newClientCount = preview.records.length - records.length;
  const newClientNames = useMemo(
    () =>
      new Map(
        preview.records.flatMap((record) =>
          record.entityType === 'client' ? [[record.entityId, record.values.name]] : [],
        ),
      ),
    [preview],
  );

  const summary = joinDetails([
    newClientCount > 0 && formatCount(newClientCount, 'new client'),
    duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} skipped`,
    clientUpdates.length > 0 &&
      `Adds missing details to ${formatCount(clientUpdates.length, 'client')}`,
  ]);
  const header = (
    <>
      <FileSummary fileImport={fileImport} loadedFile={loadedFile} summary={summary} />
      {ambiguousDate !== null && (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          dateOrder={options.dateOrder}
          onSelect={fileImport.selectDateOrder}
        />
      )}
    </>
  );
  if (ambiguousDate !== null && !options.dateOrder) return <ScrollContent>{header}</ScrollContent>;

  const hasOnlyUpdates = records.length === 0 && clientUpdates.length > 0;
  return (
    <ImportReview
      header={header}
      records={records}
      renderRecord={(record) => <ImportRecordRow record={record} newClientNames={newClientNames} />}
      validationErrors={validationErrors}
      fileImport={fileImport}
      submitLabel={
        hasOnlyUpdates
          ? `Update ${formatCount(clientUpdates.length, 'client')}`
          : `Import ${formatCount(records.length, SPREADSHEET_TYPES[entityType].recordName)}`
      }
      canSubmit={records.length > 0 || hasOnlyUpdates}
      isSubmitting={isSubmitting}
      onSubmit={onSubmit}
    />
  );
}
