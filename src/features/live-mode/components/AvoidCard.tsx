import type { MusicIdentity } from '@/domain/music-entries';
import { formatEntry } from '../utils/guest-request';
import { VerdictCard } from './VerdictCard';

export function AvoidCard({ entries }: { entries: MusicIdentity[] }) {
  if (entries.length === 0) return null;
  return (
    <VerdictCard
      tone="danger"
      icon="ban-outline"
      title="Do not play"
      lines={entries.map(formatEntry)}
    />
  );
}
