import { sumCents } from '@/domain/finance';
import {
  calculateDepositDueCents,
  selectDebts,
  selectEventsWithDepositDue,
} from '@/domain/payments';
import {
  selectMarginsFromMonth,
  selectRevenueHistory,
} from '@/features/dashboard/utils/card-selectors';
import { selectFinancePeriod } from '@/features/finance/utils/period-selectors';
import { getLocalDate, getMonth } from '@/utils/dates';
import { createTestState } from '@test/factories';
import { createOwner } from '@test/real-server/accounts';
import { generateOrganisation } from '../../benchmark/data/generate-organisation';
import { insertOrganisation } from '../../benchmark/data/insert-organisation';
import { setUpRealServer } from './real-server-fixture';

const MONTH = getMonth(getLocalDate(new Date()));
const PREVIOUS_YEAR = `${new Date().getFullYear() - 1}`;

const IS_BOOKED = `status in ('confirmed', 'completed')`;
const IS_IN_PREVIOUS_YEAR = `extract(year from date) = ${PREVIOUS_YEAR}`;
const PAID = `(case when deposit_paid then deposit_amount else 0 end + balance_received_amount)`;
const MARGIN = `client_price - supplier_cost * quantity`;
const SUB_RENTALS = `sub_rentals join events on events.id = event_id where status <> 'cancelled'`;

const context = setUpRealServer();
let state;

async function queryCents(expression, source) {
  const { rows } = await context.deployment.pool.query(
    `select coalesce(sum(${expression}), 0) * 100 as cents from ${source}`,
  );
  return Number(rows[0].cents);
}

beforeAll(async () => {
  const { pool } = context.deployment;
  const owner = await createOwner(context.server);
  const team = { orgId: owner.orgId, userIds: [owner.id] };
  await insertOrganisation(pool, team, generateOrganisation('typical', team));
  // The generator draws whole amounts and no payments. Add cents, part payments and overpayments.
  await pool.query(`
    update events set fee = fee * 1.0137, balance_received_amount = fee * (deposit_amount::int % 4) / 3;
    update sub_rentals set supplier_cost = supplier_cost * 1.0137`);

  const { changes } = await owner.pullChanges();
  const listRecords = (entityType) =>
    changes.filter((change) => change.entityType === entityType).map((change) => change.record);
  state = createTestState({ event: listRecords('event'), subRental: listRecords('subRental') });
});

describe("the typical organisation's totals equal SQL sums", () => {
  const getYear = () => selectFinancePeriod(state, PREVIOUS_YEAR);

  it.each([
    {
      name: "a year's revenue",
      getCents: () => getYear().revenue.cents,
      expression: 'fee',
      source: `events where ${IS_BOOKED} and ${IS_IN_PREVIOUS_YEAR}`,
    },
    {
      name: "a year's open quotes",
      getCents: () => getYear().openQuotes.cents,
      expression: 'fee',
      source: `events where status = 'quoted' and ${IS_IN_PREVIOUS_YEAR}`,
    },
    {
      name: "a year's amount received",
      getCents: () => getYear().receivedCents,
      expression: PAID,
      source: `events where ${IS_BOOKED} and ${IS_IN_PREVIOUS_YEAR}`,
    },
    {
      name: "a year's amount owed",
      getCents: () => getYear().owedCents,
      expression: `greatest(0, fee - ${PAID})`,
      source: `events where ${IS_BOOKED} and ${IS_IN_PREVIOUS_YEAR}`,
    },
    {
      name: "a year's sub-rental margin",
      getCents: () => getYear().marginCents,
      expression: MARGIN,
      source: `${SUB_RENTALS} and ${IS_IN_PREVIOUS_YEAR}`,
    },
    {
      name: 'everything owed',
      getCents: () => sumCents(selectDebts(state), (debt) => debt.remainingCents),
      expression: `greatest(0, fee - ${PAID})`,
      source: `events where ${IS_BOOKED}`,
    },
    {
      name: "the dashboard's unconfirmed deposits",
      getCents: () => sumCents(selectEventsWithDepositDue(state), calculateDepositDueCents),
      expression: `case when balance_received_amount < deposit_amount
        then deposit_amount - balance_received_amount
        else least(deposit_amount, greatest(0, fee - ${PAID})) end`,
      source: `events where not deposit_paid and status not in ('completed', 'cancelled')`,
    },
    {
      name: "the dashboard's sub-rental margin",
      getCents: () => selectMarginsFromMonth(state, MONTH).totalCents,
      expression: MARGIN,
      source: `${SUB_RENTALS} and date >= '${MONTH}-01'`,
    },
  ])('$name', async ({ getCents, expression, source }) => {
    const expectedCents = await queryCents(expression, source);

    expect(expectedCents).not.toBe(0);
    expect(getCents()).toBe(expectedCents);
  });

  it("each month's revenue, on the dashboard and in Finance", async () => {
    for (const { month, cents } of selectRevenueHistory(state, MONTH)) {
      const source = `events where ${IS_BOOKED} and to_char(date, 'YYYY-MM') = '${month}'`;
      const expectedCents = await queryCents('fee', source);

      expect(cents).toBe(expectedCents);
      expect(selectFinancePeriod(state, month).revenue.cents).toBe(expectedCents);
    }
  });
});
