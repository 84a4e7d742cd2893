import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateOrder } from '../hooks/useFileImport';
import { listDateReadings } from '../utils/column-mapping';

interface DateOrderQuestionProps {
  ambiguousDate: string;
  dateOrder: DateOrder | undefined;
  onSelect: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguousDate, dateOrder, onSelect }: DateOrderQuestionProps) {
  const { formatDayAndMonth } = useFormatter();
  const options = listDateReadings(ambiguousDate).map((reading) => ({
    value: reading.dateOrder,
    label: formatDayAndMonth(reading.date),
  }));

  return (
    <Card className="gap-2 p-4">
      <Text role="heading" variant="heading">
        Which date is {ambiguousDate}?
      </Text>
      {dateOrder ? (
        <SegmentedControl options={options} selectedValue={dateOrder} onSelect={onSelect} />
      ) : (
        <>
          <Text color="secondary">Your answer applies to every date in the file.</Text>
          {options.map(({ value, label }) => (
            <Button key={value} label={label} variant="secondary" onPress={() => onSelect(value)} />
          ))}
        </>
      )}
    </Card>
  );
}
