import { Badge } from '@/components/ui/Badge';
import { selectHasClash } from '@/domain/equipment-clashes';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';

export function ClashBadge({ event }: { event: EventRecord }) {
  const hasClash = useAppSelector((state) => selectHasClash(state, event));
  return hasClash ? <Badge label="Equipment clash" tone="danger" /> : null;
}
