import type { EventValues } from '../../events/events.schemas.js';
import type { Cell } from '../cells/cell.js';
import { parseAmountCents } from '../cells/parse-amount.js';
import { parseBoolean } from '../cells/parse-boolean.js';
import { isDate } from '../cells/parse-date.js';
import type { EventField } from './event-fields.js';
import type { RowReader } from './row-reader.js';

export const AMOUNT_FIELDS: EventField[] = [
  'fee',
  'depositAmount',
  'balanceReceivedAmount',
  'totalPaid',
  'amountOwed',
];

/** The middle number has at most 2 digits, so the amount `1,020.00` is not 20 January 2000. */
const PAYMENT_DATE_PATTERN = /\d\D\d{1,2}\D\d{2}|\d \p{L}{3,}\.? \d/u;

type Payment = Pick<EventValues, 'fee' | 'depositAmount' | 'depositPaid' | 'balanceReceivedAmount'>;

function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** A payment column holds yes or no, the date of the payment, or its amount in cents. */
function parsePaymentCell(cell: Cell, decimalSeparators: Set<string>): boolean | number {
  const text = String(cell);
  if (!/\d/.test(text) || text === '1') return parseBoolean(cell);
  if (PAYMENT_DATE_PATTERN.test(text) && isDate(cell)) return true;
  return parseAmountCents(cell, decimalSeparators);
}

/** Converts yes to `fullCents` and no to 0. */
function convertToCents(payment: boolean | number, fullCents: number): number {
  if (typeof payment === 'number') return payment;
  return payment ? fullCents : 0;
}

/** `isPaidByDefault` applies where the row says nothing about what was received. */
export function readEventPayment(
  row: RowReader<EventField>,
  decimalSeparators: Set<string>,
  isPaidByDefault: boolean,
): Payment {
  const readAmount = (field: EventField) =>
    row.readValue(field, (cell) => parseAmountCents(cell, decimalSeparators));
  const readPayment = (field: EventField) =>
    row.readValue(field, (cell) => parsePaymentCell(cell, decimalSeparators));
  // People mark the rows that are paid and leave the others empty, so an empty cell means no.
  const readPaidColumn = (field: EventField) =>
    row.hasColumn(field) ? (readPayment(field) ?? false) : undefined;

  const feeCents = readAmount('fee') ?? 0;
  const depositPayment = readPaidColumn('depositPaid');
  const depositCents = readAmount('depositAmount') ?? convertToCents(depositPayment ?? 0, 0);
  if (row.isValid && depositCents > feeCents) {
    row.addError('depositAmount', "The deposit can't be more than the fee.");
  }

  const owedCents = readAmount('amountOwed');
  const totalPaidCents =
    owedCents === undefined
      ? convertToCents(readPaidColumn('totalPaid') ?? isPaidByDefault, feeCents)
      : feeCents - owedCents;
  const receivedDepositCents = convertToCents(
    depositPayment ?? totalPaidCents >= depositCents,
    depositCents,
  );
  const depositPaid =
    depositPayment === true || (depositCents > 0 && receivedDepositCents >= depositCents);
  const paidDepositCents = depositPaid ? depositCents : 0;
  const partPaymentCents = depositPaid ? 0 : receivedDepositCents;
  const balanceCents = convertToCents(
    readPayment('balanceReceivedAmount') ??
      Math.max(0, totalPaidCents - paidDepositCents, partPaymentCents),
    feeCents - paidDepositCents,
  );

  return {
    fee: formatCents(feeCents),
    depositAmount: formatCents(depositCents),
    depositPaid,
    balanceReceivedAmount: formatCents(balanceCents),
  };
}
