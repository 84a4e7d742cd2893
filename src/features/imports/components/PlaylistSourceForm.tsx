import type { UseFormReturn } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { FormLayout } from '@/layouts/FormLayout';
import type { FileImport } from '../hooks/useFileImport';
import { FileErrorNotice } from './FileErrorNotice';

interface PlaylistSourceFormProps {
  form: UseFormReturn<{ text: string }>;
  fileImport: FileImport;
  onPreview: (text: string) => void;
}

export function PlaylistSourceForm({ form, fileImport, onPreview }: PlaylistSourceFormProps) {
  return (
    <FormLayout
      title="Import a playlist"
      form={form}
      submitLabel="Preview tracks"
      onSubmit={async ({ text }) => onPreview(text)}
    >
      <TextField
        control={form.control}
        name="text"
        label="Paste your client’s list"
        hint="One track a line. This works offline."
        placeholder={'1. Daft Punk - Get Lucky\n2. ABBA - Dancing Queen\nValerie by Amy Winehouse'}
        multiline
        numberOfLines={8}
        autoCorrect={false}
      />
      <SectionHeader title="Or use a file" />
      <ListCard>
        <ListRow
          title={fileImport.progressText ?? 'Choose a playlist file'}
          subtitle="From Exportify, Apple Music, rekordbox or a spreadsheet"
          leading={<IconTile icon="folder-open-outline" />}
          trailing={fileImport.isLoading ? <ActivityIndicator /> : undefined}
          onPress={fileImport.chooseFile}
        />
      </ListCard>
      <FileErrorNotice fileImport={fileImport} />
    </FormLayout>
  );
}
