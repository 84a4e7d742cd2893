import { Badge } from '@/components/ui/Badge';
import { formatNumber } from '@/utils/text';

export function ShortfallBadge({ shortfall }: { shortfall: number }) {
  return <Badge label={`${formatNumber(shortfall)} short`} tone="danger" />;
}
