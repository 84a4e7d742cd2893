import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { FILE_TYPE_STYLES, formatFileSize, isImageFile } from '@/domain/files';
import { useFormatter } from '@/hooks/useFormatter';
import type { AttachmentRecord } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';
import { joinDetails } from '@/utils/text';

export interface FileStatus {
  label: string;
  tone: Tone;
}

interface FileRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'actions' | 'onPress'
> {
  file: Pick<AttachmentRecord, 'fileName' | 'type' | 'sizeBytes'>;
  status?: FileStatus;
}

export function FileRow({ file, status, ...rowProps }: FileRowProps) {
  const { decimalSeparator } = useFormatter().region;
  const { label, tone } = FILE_TYPE_STYLES[file.type];
  const icon = isImageFile(file.fileName) ? 'image-outline' : 'document-text-outline';
  return (
    <ListRow
      title={file.fileName}
      subtitle={joinDetails([label, formatFileSize(file.sizeBytes, decimalSeparator)])}
      leading={<IconTile icon={icon} tone={tone} />}
      {...rowProps}
    >
      {status && (
        <View className="mt-1.5 flex-row">
          <Badge {...status} />
        </View>
      )}
    </ListRow>
  );
}
