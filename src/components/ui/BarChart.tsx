import { View } from 'react-native';
import { Text } from './Text';

/** Keeps a bar of zero visible, so that its column does not look missing. */
const MIN_BAR_HEIGHT = 3;

interface Bar {
  value: number;
  isMuted: boolean;
}

export interface ChartColumn {
  key: string;
  label: string;
  /** States the column's values for screen readers. */
  accessibilityLabel: string;
  /** Drawn side by side, from the left. */
  bars: Bar[];
}

interface BarChartProps {
  columns: ChartColumn[];
  height: number;
  /** The value at full height. Defaults to the largest one. */
  maxValue?: number;
}

function getFillClass({ value, isMuted }: Bar): string {
  if (value === 0) return 'bg-border';
  return isMuted ? 'bg-chart-muted' : 'bg-chart';
}

export function findLargestValue(columns: ChartColumn[]): number {
  return Math.max(...columns.flatMap((column) => column.bars.map((bar) => bar.value)));
}

/** Not interactive: a column is narrower than a touch target. */
export function BarChart({ columns, height, maxValue = findLargestValue(columns) }: BarChartProps) {
  const scale = maxValue > 0 ? height / maxValue : 0;
  return (
    <View className="flex-row">
      {columns.map(({ key, label, accessibilityLabel, bars }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={accessibilityLabel}
          className="flex-1 gap-1 px-[3px]"
        >
          <View className="flex-row items-end gap-px" style={{ height }}>
            {bars.map((bar, index) => (
              <View
                key={index}
                className={`flex-1 rounded ${getFillClass(bar)}`}
                style={{ height: Math.max(MIN_BAR_HEIGHT, bar.value * scale) }}
              />
            ))}
          </View>
          <Text
            variant="badge"
            weight="regular"
            color="secondary"
            allowFontScaling={false}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
