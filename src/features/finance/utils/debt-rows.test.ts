import { createTestEvent } from '@test/factories';
import { listDebtRows } from './debt-rows';

const createDebt = (eventValues) => ({
  event: createTestEvent({ date: '2027-06-12', ...eventValues }),
  remainingCents: 50_000,
});

describe('listDebtRows', () => {
  it('lists past events first, with a total for each section', () => {
    const upcomingDebt = createDebt({ date: '2027-08-01' });
    const pastDebts = [createDebt({ date: '2027-02-01' }), createDebt({ date: '2027-03-01' })];

    expect(listDebtRows([upcomingDebt, ...pastDebts], new Date('2027-06-12T12:00'))).toEqual([
      { title: 'Past events', totalCents: 100_000 },
      ...pastDebts,
      { title: 'Upcoming events', totalCents: 50_000 },
      upcomingDebt,
    ]);
  });

  it('keeps an event upcoming while it runs past midnight', () => {
    const debt = createDebt({ startTime: '18:00', endTime: '03:00' });

    expect(listDebtRows([debt], new Date('2027-06-13T00:30'))).toMatchObject([
      { title: 'Upcoming events' },
      debt,
    ]);
  });

  it('counts an event that ended earlier today as past', () => {
    const debt = createDebt({ startTime: '11:00', endTime: '15:00' });

    expect(listDebtRows([debt], new Date('2027-06-12T16:00'))).toMatchObject([
      { title: 'Past events' },
      debt,
    ]);
  });
});
