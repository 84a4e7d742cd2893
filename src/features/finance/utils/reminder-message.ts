import { convertToCents } from '@/domain/money';
import type { Debt } from '@/domain/payments';
import type { Formatter } from '@/utils/formatter';

interface ReminderNames {
  clientName: string;
  senderName: string;
  organisationName: string;
}

export function createReminderMessage(
  { event, remainingCents }: Debt,
  { clientName, senderName, organisationName }: ReminderNames,
  { formatAmount, formatFullDate }: Formatter,
): { subject: string; body: string } {
  const feeCents = convertToCents(event.fee);
  const lines = [
    `Hello ${clientName},`,
    '',
    `A friendly reminder that ${formatAmount(remainingCents)} remains to be paid for ${event.title} on ${formatFullDate(event.date)}.`,
    '',
    `Fee: ${formatAmount(feeCents)}`,
    `Received so far: ${formatAmount(feeCents - remainingCents)}`,
    '',
    'If you have just paid, please ignore this message.',
    '',
    'Thank you,',
    senderName,
    organisationName,
  ];
  // RFC 6068 requires CRLF line breaks in the body of a mailto URL.
  return { subject: `Payment reminder: ${event.title}`, body: lines.join('\r\n') };
}
