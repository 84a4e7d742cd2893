import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme/ThemeScope';

/** The same drawing as `assets/logo.svg`. */
export function Logo({ size = 84 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      <Path
        d="M68 28A28 28 0 1 0 68 68"
        fill="none"
        stroke={colors['on-primary']}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Circle cx={48} cy={48} r={12} fill="#93C5FD" />
      <Circle cx={48} cy={48} r={4} fill={colors.primary} />
      <Circle cx={76} cy={48} r={5} fill="#FBBF24" />
    </Svg>
  );
}
