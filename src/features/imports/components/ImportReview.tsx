import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Pills, type PillOption } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { ListContent } from '@/layouts/ListContent';
import type { ImportValidationError } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { FileImport } from '../hooks/useFileImport';
import { ColumnList } from './ColumnList';

type ReviewTab = 'records' | 'errors' | 'columns';

type ReviewItem<Item> = { record: Item } | { error: ImportValidationError };

interface ImportReviewProps<Item> {
  /** Shown above the tabs. */
  header: ReactNode;
  records: Item[];
  renderRecord: (record: Item) => ReactElement;
  validationErrors: ImportValidationError[];
  /** Undefined for pasted text, which has no columns. */
  fileImport?: FileImport;
  submitLabel: string;
  canSubmit: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
}

function ValidationErrorRow({ error }: { error: ImportValidationError }) {
  return (
    <ListRow
      title={joinDetails([`Row ${error.row}`, error.column])}
      leading={<IconTile icon="alert-circle-outline" tone="danger" />}
    >
      <Text variant="caption" color="secondary">
        {error.cause}
      </Text>
    </ListRow>
  );
}

/** The records, errors and columns of an import, above its pinned submit button. */
export function ImportReview<Item>(props: ImportReviewProps<Item>) {
  const { header, records, renderRecord, validationErrors, fileImport } = props;
  const preview = fileImport?.loadedFile?.preview;
  const isMappingIncomplete = preview !== undefined && preview.missingFields.length > 0;
  const [chosenTab, setChosenTab] = useState<ReviewTab>();

  const tabs: PillOption<ReviewTab>[] = [{ value: 'records', label: 'New', count: records.length }];
  if (validationErrors.length > 0) {
    tabs.push({ value: 'errors', label: 'Problems', count: validationErrors.length });
  }
  if (preview) tabs.push({ value: 'columns', label: 'Columns' });

  const defaultTab = records.length === 0 && validationErrors.length > 0 ? 'errors' : 'records';
  const availableTab = tabs.find(({ value }) => value === chosenTab)?.value ?? defaultTab;
  const tab = isMappingIncomplete ? 'columns' : availableTab;
  const items = useMemo((): ReviewItem<Item>[] => {
    if (tab === 'records') return records.map((record) => ({ record }));
    return tab === 'errors' ? validationErrors.map((error) => ({ error })) : [];
  }, [tab, records, validationErrors]);

  return (
    <>
      <ListContent
        data={items}
        ItemSeparatorComponent={null}
        getItemType={() => tab}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {'error' in item ? (
              <ValidationErrorRow error={item.error} />
            ) : (
              renderRecord(item.record)
            )}
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-2">
            {header}
            {tabs.length > 1 && !isMappingIncomplete && (
              <View className="-mx-4">
                <Pills options={tabs} selectedValue={tab} onSelect={setChosenTab} />
              </View>
            )}
            {tab === 'records' && records.length === 0 && (
              <Notice tone="info" icon="checkmark-done" message="There is nothing new to add." />
            )}
            {tab === 'errors' && (
              <Text variant="caption" color="secondary">
                These rows are left out. Correct them and import again: nothing is added twice.
              </Text>
            )}
            {tab === 'columns' && preview && (
              <ColumnList preview={preview} onChange={fileImport.changeColumnMapping} />
            )}
          </View>
        }
      />
      {props.canSubmit && (
        <View className="border-t border-border bg-surface px-4 py-3">
          <Button
            label={props.submitLabel}
            isLoading={props.isSubmitting || fileImport?.isLoading}
            onPress={props.onSubmit}
          />
        </View>
      )}
    </>
  );
}
