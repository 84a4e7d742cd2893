import { View } from 'react-native';
import { AmountText } from '@/components/records/AmountText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { FinancePeriod } from '../utils/period-selectors';

export function PeriodTiles({ period }: { period: FinancePeriod }) {
  const { receivedCents, owedCents, openQuotes, marginCents } = period;
  const tiles = [
    { label: 'Received', cents: receivedCents, icon: 'checkmark-done-outline', tone: 'success' },
    { label: 'Still owed', cents: owedCents, icon: 'wallet-outline', tone: 'info' },
    { label: 'Open quotes', cents: openQuotes.cents, icon: 'pricetag-outline', tone: 'warning' },
    { label: 'Sub-rental margin', cents: marginCents, icon: 'swap-horizontal', tone: 'accent' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({ label, cents, icon, tone }) => (
        <Card key={label} className="grow basis-2/5 justify-between gap-2 p-3.5">
          <IconTile icon={icon} tone={tone} />
          <View accessible>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <AmountText cents={cents} variant="heading" />
          </View>
        </Card>
      ))}
    </View>
  );
}
