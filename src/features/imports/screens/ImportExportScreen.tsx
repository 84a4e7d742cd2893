import { router } from 'expo-router';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { ExportSection } from '../components/ExportSection';
import { SPREADSHEET_ENTITY_TYPES, SPREADSHEET_TYPES } from '../constants/spreadsheet-types';

export function ImportExportScreen() {
  return (
    <DetailLayout title="Import and export">
      <ScrollContent>
        <SectionHeader title="Import from a spreadsheet" />
        <ListCard>
          {SPREADSHEET_ENTITY_TYPES.map((entityType) => {
            const { title, description, icon, tone } = SPREADSHEET_TYPES[entityType];
            return (
              <ListRow
                key={entityType}
                title={title}
                subtitle={description}
                leading={<IconTile icon={icon} tone={tone} />}
                onPress={() => router.push(`/import/${entityType}`)}
              />
            );
          })}
        </ListCard>
        <Text variant="caption" color="secondary">
          To import a client’s playlist, open the Music tab of their event.
        </Text>
        <ExportSection />
      </ScrollContent>
    </DetailLayout>
  );
}
