import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** A small drawing of a spreadsheet. The first row is its header. */
export function ExampleTable({ rows }: { rows: string[][] }) {
  return (
    <Card className="p-3">
      <View aria-hidden className="overflow-hidden rounded-control border border-border">
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            className={`flex-row ${rowIndex === 0 ? 'bg-info-fill' : 'border-t border-border'}`}
          >
            {cells.map((cell, columnIndex) => (
              <View
                key={cell}
                className={`flex-1 px-2 py-2.5 ${columnIndex > 0 ? 'border-l border-border' : ''}`}
              >
                <Text
                  variant="caption"
                  weight={rowIndex === 0 ? 'bold' : 'regular'}
                  color={rowIndex === 0 ? 'info' : 'foreground'}
                  numberOfLines={1}
                  allowFontScaling={false}
                >
                  {cell}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
