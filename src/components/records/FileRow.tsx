import type { ComponentProps } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { FILE_TYPE_STYLES, formatFileSize, isImageFile } from '@/domain/files';
import { useFormatter } from '@/hooks/useFormatter';
import type { AttachmentRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

type FileRowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> & {
  file: Pick<AttachmentRecord, 'fileName' | 'type' | 'sizeBytes'>;
  status?: string;
};

export function FileRow({ file, status, ...rowProps }: FileRowProps) {
  const { decimalSeparator } = useFormatter().region;
  const { label, tone } = FILE_TYPE_STYLES[file.type];
  const icon = isImageFile(file.fileName) ? 'image-outline' : 'document-text-outline';
  return (
    <ListRow
      title={file.fileName}
      subtitle={joinDetails([label, formatFileSize(file.sizeBytes, decimalSeparator), status])}
      leading={<IconTile icon={icon} tone={tone} />}
      {...rowProps}
    />
  );
}
