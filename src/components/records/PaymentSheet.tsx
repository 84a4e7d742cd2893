import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { formatAmountInput } from '@/domain/amount-input';
import { createAmountField } from '@/domain/form-fields';
import { calculateBalanceDueCents, convertToAmount, convertToCents } from '@/domain/money';
import { calculateDepositDueCents, calculateRemainingCents, draftPayment } from '@/domain/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';
import { draftUpdate } from '@/sync/mutation-drafts';
import { showToast } from '@/utils/toast';
import { AmountField } from '../form/AmountField';
import { LAST_FIELD_PROPS } from '../form/TextField';
import { FormSheet } from '../sheets/FormSheet';

interface AmountSheetProps {
  title: string;
  label: string;
  hint: string;
  submitLabel: string;
  initialCents: number;
  /** Returns the error message for an amount that cannot be saved. */
  validateAmount: (cents: number) => string | undefined;
  onSubmit: (cents: number) => Promise<void>;
  onClose: () => void;
}

interface PaymentSheetProps {
  event: EventRecord;
  onClose: () => void;
}

function AmountSheet(props: AmountSheetProps) {
  const { label, hint, initialCents, validateAmount, onSubmit, ...sheetProps } = props;
  const { region } = useFormatter();
  const amountSchema = createAmountField(region).superRefine((amount, context) => {
    const errorMessage = validateAmount(convertToCents(amount));
    if (errorMessage) context.addIssue(errorMessage);
  });
  const form = useForm({
    resolver: zodResolver(z.object({ amount: amountSchema })),
    defaultValues: { amount: formatAmountInput(convertToAmount(initialCents), region) },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={({ amount }) => onSubmit(convertToCents(amount))}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={label}
        hint={hint}
        selectTextOnFocus
        {...LAST_FIELD_PROPS}
      />
    </FormSheet>
  );
}

export function PaymentSheet({ event, onClose }: PaymentSheetProps) {
  const { outbox } = useWorkspace();
  const { formatAmount } = useFormatter();
  const remainingCents = Math.max(0, calculateRemainingCents(event));
  const depositCents = calculateDepositDueCents(event);
  const depositHint = ` The first ${formatAmount(depositCents)} pays the deposit.`;

  function validateAmount(cents: number) {
    if (cents === 0) return 'Enter the amount that you received.';
    if (cents <= remainingCents) return undefined;
    return `Only ${formatAmount(remainingCents)} remains. If the price went up, raise the fee first.`;
  }

  async function recordPayment(cents: number) {
    await outbox.enqueueMutations([draftPayment(event, cents)]);
    showToast('Payment recorded');
  }

  return (
    <AmountSheet
      title="Record payment"
      label="Amount"
      hint={`${formatAmount(remainingCents)} remains on ${event.title}.${depositCents > 0 ? depositHint : ''}`}
      submitLabel="Save payment"
      initialCents={remainingCents}
      validateAmount={validateAmount}
      onSubmit={recordPayment}
      onClose={onClose}
    />
  );
}

/** Replaces the total received, as it was when the sheet opened. */
export function PaymentCorrectionSheet({ event: currentEvent, onClose }: PaymentSheetProps) {
  const [event] = useState(currentEvent);
  const { outbox } = useWorkspace();
  const { formatAmount } = useFormatter();
  const balanceDueCents = calculateBalanceDueCents(currentEvent);

  return (
    <AmountSheet
      title="Correct the amount received"
      label="Total received"
      hint="All payments towards the balance, without the deposit."
      submitLabel="Save"
      initialCents={convertToCents(event.balanceReceivedAmount)}
      validateAmount={(cents) =>
        cents > balanceDueCents
          ? `The balance is only ${formatAmount(balanceDueCents)}.`
          : undefined
      }
      onSubmit={(cents) =>
        outbox.enqueueMutations([
          draftUpdate('event', event, { balanceReceivedAmount: convertToAmount(cents) }),
        ])
      }
      onClose={onClose}
    />
  );
}
