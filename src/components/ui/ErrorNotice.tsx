import { isConnectionError } from '@/services/api/api-errors';
import { getErrorMessage } from '@/services/error-message';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Nothing is shown while it is undefined. */
  error: unknown;
  /** Offered after a timeout or a lost connection. */
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  if (error === undefined) return null;
  const canRetry = onRetry !== undefined && isConnectionError(error);
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={canRetry ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
