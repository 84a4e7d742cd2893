import { Notice } from '@/components/ui/Notice';
import type { FileImport } from '../hooks/useFileImport';

export function FileErrorNotice({ fileImport }: { fileImport: FileImport }) {
  const { failure } = fileImport;
  if (!failure) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={failure.message}
      action={failure.retry && { label: 'Retry', onPress: failure.retry }}
    />
  );
}
