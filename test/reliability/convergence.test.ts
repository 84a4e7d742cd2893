import fc from 'fast-check';
import { zChange } from '@/services/api/generated/zod.gen';
import { classifyEdits } from './convergence/edit-outcomes';
import { ENTITY_MODELS } from './convergence/entity-models';
import { scenarioArbitrary } from './convergence/scenario';
import { Simulation } from './convergence/simulation';
import { setUpRealServer } from './real-server-fixture';

const SCENARIO_COUNT = Number(process.env.SCENARIO_COUNT ?? 50);
const SCENARIO_SEED = Number(process.env.SCENARIO_SEED ?? 1);
const SCENARIO_TIMEOUT_MS = 20_000;

const ENTITY_TYPES = zChange.options.map((option) => option.shape.entityType.options[0]);
const PULL_ONLY_TYPES = ['membership', 'organisation', 'requestForm', 'sharePage'];

const context = setUpRealServer();

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

function expectDeviceToEqualServer(device, changes) {
  const deviceRecords = ENTITY_TYPES.flatMap((entityType) => device.listRecords(entityType));
  const serverRecords = changes.flatMap((change) => change.record ?? []);
  expect(indexById(deviceRecords)).toEqual(indexById(serverRecords));
  expect(device.state.outbox.filter((entry) => entry.status !== 'refused')).toEqual([]);
}

/** Returns the outcome of each edit, after checking that the devices have converged. */
async function runScenario({ devices, steps }) {
  const simulation = new Simulation();
  try {
    await simulation.start(context.server, devices);
    for (const [index, step] of steps.entries()) await simulation.runStep(step, index + 1);
    await simulation.syncAllDevices();
  } finally {
    simulation.stop();
  }

  const allChanges = [];
  for (const device of simulation.devices) {
    device.user.session.token = device.session.token;
    const { changes } = await device.user.pullChanges();
    expectDeviceToEqualServer(device, changes);
    allChanges.push(...changes);
  }
  const { rows: conflicts } = await context.deployment.pool.query(
    "select * from activities where org_id = $1 and action = 'conflict'",
    [simulation.devices[0].user.orgId],
  );
  return classifyEdits(simulation, allChanges, conflicts);
}

describe('three devices with faults', () => {
  it('edit every writable entity type', () => {
    expect(new Set([...Object.keys(ENTITY_MODELS), ...PULL_ONLY_TYPES])).toEqual(
      new Set(ENTITY_TYPES),
    );
  });

  it(
    'end equal to the server, and lose no edit',
    async () => {
      const outcomeCounts = {};
      const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const outcomes = await runScenario(scenario);
        expect(outcomes.filter(({ outcome }) => outcome === 'lost')).toEqual([]);
        for (const { outcome } of outcomes)
          outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
      });

      // Shrinking replays hundreds of scenarios, which would exceed the timeout.
      await fc.assert(property, {
        numRuns: SCENARIO_COUNT,
        seed: SCENARIO_SEED,
        endOnFailure: true,
      });

      console.info(`Outcomes of ${SCENARIO_COUNT} scenarios:`, outcomeCounts);
      expect(new Set(Object.keys(outcomeCounts))).toEqual(
        new Set(['applied', 'superseded', 'conflict', 'deleted', 'notSaved']),
      );
    },
    SCENARIO_COUNT * SCENARIO_TIMEOUT_MS,
  );
});
