import { Pressable, View } from 'react-native';
import { PaymentCorrectionSheet, PaymentSheet } from '@/components/records/PaymentSheet';
import { Text } from '@/components/ui/Text';
import { convertToCents } from '@/domain/money';
import { calculateRemainingCents } from '@/domain/payments';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import type { EventRecord } from '@/services/api/generated';

function CardButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 grow items-center justify-center rounded-control bg-black/20 px-3 active:opacity-70"
    >
      <Text weight="bold" color="on-primary">
        {label}
      </Text>
    </Pressable>
  );
}

/** The lower part of the balance card: what was received, and what remains. */
export function BalancePayments({ event }: { event: EventRecord }) {
  const { formatAmount } = useFormatter();
  const paymentSheet = useDisclosure();
  const correctionSheet = useDisclosure();
  const receivedCents = convertToCents(event.balanceReceivedAmount);
  const remainingCents = calculateRemainingCents(event);

  function describeRemainder(): string {
    if (remainingCents === 0) return 'Paid in full';
    const label = remainingCents > 0 ? 'Remaining' : 'Overpaid';
    return `${label} ${formatAmount(Math.abs(remainingCents))}`;
  }

  return (
    <View className="gap-2.5 border-t border-white/25 pt-2.5">
      {(receivedCents > 0 || remainingCents <= 0) && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text color="on-primary">Received {formatAmount(receivedCents)}</Text>
          <Text weight="bold" color="on-primary">
            {describeRemainder()}
          </Text>
        </View>
      )}
      {(remainingCents > 0 || receivedCents > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {remainingCents > 0 && <CardButton label="Record payment" onPress={paymentSheet.open} />}
          {receivedCents > 0 && (
            <CardButton label="Correct amount" onPress={correctionSheet.open} />
          )}
        </View>
      )}
      {paymentSheet.isOpen && <PaymentSheet event={event} onClose={paymentSheet.close} />}
      {correctionSheet.isOpen && (
        <PaymentCorrectionSheet event={event} onClose={correctionSheet.close} />
      )}
    </View>
  );
}
