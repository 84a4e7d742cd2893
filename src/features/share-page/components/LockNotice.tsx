import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { getLocalTime } from '@/utils/dates';

export function LockNotice({ lockedUntil }: { lockedUntil: string }) {
  const { formatTime } = useFormatter();
  const now = useNow();
  const lockEnd = new Date(lockedUntil);
  if (lockEnd <= now) return null;
  return (
    <Notice
      tone="danger"
      icon="lock-closed-outline"
      title={`Locked until ${formatTime(getLocalTime(lockEnd))}`}
      message="A wrong PIN was entered 5 times. Regenerate the PIN to unlock the page now."
    />
  );
}
