import { getErrorMessage } from '@/services/error-message';
import { showToast } from '@/utils/toast';

/** Reports the failure of an action that has no form to show it in. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
