import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { LAST_FIELD_PROPS, TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/sheets/FormSheet';
import type { InputProps } from '@/components/ui/Input';
import { MUSIC_LIST_STYLES, MUSIC_LISTS } from '@/domain/music-entries';
import { createEntryFormInput, entryFormSchema, type ListedIdentity } from '../utils/entry-form';

const KIND_OPTIONS = [
  { value: 'track', label: 'A track' },
  { value: 'artist', label: 'An artist' },
];
const LIST_OPTIONS = MUSIC_LISTS.map((value) => ({ value, label: MUSIC_LIST_STYLES[value].label }));
const MUSIC_INPUT_PROPS: InputProps = { autoCapitalize: 'words', autoCorrect: false };

interface EntrySheetProps {
  title: string;
  initialValues: ListedIdentity;
  /** Resolves with false to keep the sheet open. */
  onSubmit: (values: ListedIdentity) => Promise<boolean>;
  onClose: () => void;
}

export function EntrySheet({ title, initialValues, onSubmit, onClose }: EntrySheetProps) {
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: createEntryFormInput(initialValues),
  });
  const { control } = form;
  const isTrack = useWatch({ control, name: 'kind' }) === 'track';

  return (
    <FormSheet title={title} form={form} submitLabel="Save" onSubmit={onSubmit} onClose={onClose}>
      <ChoiceField control={control} name="kind" label="What" options={KIND_OPTIONS} />
      <TextField
        control={control}
        name="name"
        label={isTrack ? 'Title' : 'Artist'}
        {...MUSIC_INPUT_PROPS}
        {...(isTrack ? {} : LAST_FIELD_PROPS)}
      />
      {isTrack && (
        <TextField
          control={control}
          name="artist"
          label="Artist"
          placeholder="Optional"
          {...MUSIC_INPUT_PROPS}
          {...LAST_FIELD_PROPS}
        />
      )}
      <ChoiceField control={control} name="list" label="List" options={LIST_OPTIONS} />
    </FormSheet>
  );
}
