import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SwitchField } from '@/components/form/SwitchField';
import { LAST_FIELD_PROPS, TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { FILE_TYPE_STYLES, joinFileName, splitFileName } from '@/domain/files';
import { createTextField } from '@/domain/form-fields';
import { zAttachmentRecord } from '@/services/api/generated/zod.gen';
import type { FileDetails } from '@/store/files-slice';

const { fileName: fileNameSchema, type: typeSchema } = zAttachmentRecord.shape;

const TYPE_OPTIONS = typeSchema.options.map((value) => ({
  value,
  label: FILE_TYPE_STYLES[value].label,
}));

/** The user edits the name without its extension. */
function createFormSchema(extension: string) {
  return z.object({
    fileName: z
      .string()
      .trim()
      .min(1, 'Give the file a name.')
      .transform((baseName) => joinFileName(baseName, extension))
      .pipe(createTextField(fileNameSchema)),
    type: typeSchema,
    sharedWithClient: z.boolean(),
  });
}

interface FileDetailsSheetProps {
  title: string;
  submitLabel: string;
  initialDetails: FileDetails;
  onSubmit: (details: FileDetails) => Promise<void>;
  onClose: () => void;
}

export function FileDetailsSheet({ initialDetails, ...sheetProps }: FileDetailsSheetProps) {
  const { fileName, type, sharedWithClient } = initialDetails;
  const { baseName, extension } = splitFileName(fileName);
  const form = useForm({
    resolver: zodResolver(createFormSchema(extension)),
    defaultValues: { fileName: baseName, type, sharedWithClient },
  });

  return (
    <FormSheet form={form} {...sheetProps}>
      <TextField
        control={form.control}
        name="fileName"
        label="Name"
        hint={extension ? `The name ends in ${extension}` : undefined}
        {...LAST_FIELD_PROPS}
      />
      <ChoiceField control={form.control} name="type" label="Type" options={TYPE_OPTIONS} />
      <SwitchField
        control={form.control}
        name="sharedWithClient"
        label="Shared with client"
        hint="Shows on the event's share page."
      />
    </FormSheet>
  );
}
