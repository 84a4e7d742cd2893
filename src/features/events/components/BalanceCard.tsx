import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { calculateBalanceDueCents, convertToCents } from '@/domain/money';
import { calculateRemainingCents } from '@/domain/payments';
import { useFormatter } from '@/hooks/useFormatter';
import type { EventRecord } from '@/services/api/generated';
import { BalancePayments } from './BalancePayments';

export function BalanceCard({ event }: { event: EventRecord }) {
  const { formatAmount } = useFormatter();
  const feeCents = convertToCents(event.fee);
  const depositCents = convertToCents(event.depositAmount);
  const balanceDueCents = calculateBalanceDueCents(event);

  return (
    <View className="gap-2.5 rounded-card bg-primary p-4">
      <View>
        <Text variant="caption" color="on-primary">
          Balance due
        </Text>
        <Text variant="display" color="on-primary" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(balanceDueCents)}
        </Text>
      </View>
      <ProgressBar
        isOnPrimary
        label="Share of the fee paid"
        fraction={feeCents === 0 ? 0 : 1 - calculateRemainingCents(event) / feeCents}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="on-primary">
          {depositCents === 0
            ? 'No deposit'
            : `Deposit ${formatAmount(depositCents)} ${event.depositPaid ? 'paid' : 'not paid'}`}
        </Text>
        <Text variant="caption" color="on-primary">
          Fee {formatAmount(feeCents)}
        </Text>
      </View>
      {(feeCents > 0 || event.balanceReceivedAmount !== '0.00') && (
        <BalancePayments event={event} />
      )}
    </View>
  );
}
