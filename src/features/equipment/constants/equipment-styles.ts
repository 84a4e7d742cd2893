import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import { normaliseText } from '@/utils/search';

interface TileStyle {
  icon: IconName;
  tone: Tone;
}

/** A category is free text. `pattern` gives a typed or imported one the nearest style. */
export const SUGGESTED_CATEGORIES: (TileStyle & { name: string; pattern: RegExp })[] = [
  {
    name: 'DJ gear',
    pattern: /\bdj\b|deck|mixer|controller/,
    icon: 'disc-outline',
    tone: 'success',
  },
  {
    name: 'Sound',
    pattern: /sound|audio|speaker|\bpa\b|\bmic/,
    icon: 'volume-high-outline',
    tone: 'info',
  },
  { name: 'Lighting', pattern: /light|laser/, icon: 'bulb-outline', tone: 'warning' },
  { name: 'Effects', pattern: /effect|\bfx\b|smoke/, icon: 'sparkles-outline', tone: 'warning' },
  { name: 'Video', pattern: /video|screen|photo/, icon: 'videocam-outline', tone: 'info' },
  {
    name: 'Stands and staging',
    pattern: /stand|stag|truss/,
    icon: 'easel-outline',
    tone: 'neutral',
  },
  { name: 'Cables and power', pattern: /cabl|power/, icon: 'flash-outline', tone: 'neutral' },
];

const DEFAULT_STYLE: TileStyle = { icon: 'cube-outline', tone: 'neutral' };

export const PACK_STYLE: TileStyle = { icon: 'albums-outline', tone: 'accent' };

export const SUB_RENTAL_STYLE: TileStyle = { icon: 'swap-horizontal-outline', tone: 'info' };

export function getCategoryStyle(category: string): TileStyle {
  const normalisedCategory = normaliseText(category);
  const { icon, tone } =
    SUGGESTED_CATEGORIES.find(({ pattern }) => pattern.test(normalisedCategory)) ?? DEFAULT_STYLE;
  return { icon, tone };
}
