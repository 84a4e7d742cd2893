import { useState } from 'react';
import { View } from 'react-native';
import { ListSheet } from '@/components/sheets/ListSheet';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { ImportPreview } from '@/services/api/generated';
import { assignColumn, type ColumnMapping } from '../utils/column-mapping';

const SKIPPED_LABEL = 'Not imported';

interface ColumnListProps {
  preview: ImportPreview;
  onChange: (columnMapping: ColumnMapping) => void;
}

/** Shows what each column is imported as, and lets the user correct it. */
export function ColumnList({
  preview: { columns, columnMapping, fields },
  onChange,
}: ColumnListProps) {
  const [editedHeader, setEditedHeader] = useState<string>();
  const findField = (header: string) => fields.find(({ name }) => name === columnMapping[header]);

  return (
    <>
      <ListCard>
        {columns.map(({ header, sample }) => {
          const field = findField(header);
          return (
            <ListRow
              key={header}
              title={header}
              subtitle={sample}
              trailing={
                <View className="flex-row items-center gap-1">
                  <Badge label={field?.label ?? SKIPPED_LABEL} tone={field ? 'info' : 'neutral'} />
                  <Icon name="chevron-forward" size={18} />
                </View>
              }
              onPress={() => setEditedHeader(header)}
            />
          );
        })}
      </ListCard>
      {editedHeader !== undefined && (
        <ListSheet
          title={`Import “${editedHeader}” as`}
          onClose={() => setEditedHeader(undefined)}
          items={[{ field: undefined }, ...fields.map((field) => ({ field }))]}
          getKey={({ field }) => field?.name ?? SKIPPED_LABEL}
          renderItem={({ field }) => (
            <ListRow
              title={field?.label ?? SKIPPED_LABEL}
              titleColor={field === findField(editedHeader) ? 'info' : 'foreground'}
              trailing={
                field === findField(editedHeader) ? <Icon name="checkmark" color="info" /> : null
              }
              onPress={() => {
                setEditedHeader(undefined);
                onChange(assignColumn(columnMapping, editedHeader, field));
              }}
            />
          )}
        />
      )}
    </>
  );
}
