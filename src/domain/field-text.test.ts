import { createFormatter } from '@/utils/formatter';
import { TEST_REGION } from '@test/factories';
import { formatFieldValues } from './field-text';

const formatter = createFormatter({ ...TEST_REGION, uses24HourClock: false }, 'EUR');

describe('formatFieldValues', () => {
  it.each([
    ['depositAmount', '300.00', 'Deposit amount', '€300.00'],
    ['wishedDate', '2027-06-12', 'Wished date', 'Saturday 12 June 2027'],
    ['startTime', '18:30', 'Start time', '6:30\u00a0PM'],
    ['start', '2027-06-12T10:30', 'Start', 'Saturday 12 June 2027, 10:30\u00a0AM'],
    ['status', 'in_progress', 'Status', 'In progress'],
    ['notes', 'side_gate', 'Notes', 'side_gate'],
  ])('formats %s with the value %j', (field, value, label, text) => {
    expect(formatFieldValues({ [field]: value }, formatter)).toEqual([{ label, text }]);
  });
});
