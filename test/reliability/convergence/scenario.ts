import fc from 'fast-check';
import { ENTITY_MODELS } from './entity-models';
import { CONNECTION_MODES } from './faulty-device';

const DEVICE_COUNT = 3;

const MAX_CLOCK_OFFSET_MS = 24 * 60 * 60 * 1000;

const entityType = fc.constantFrom(...Object.keys(ENTITY_MODELS));
const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const connectionMode = fc.oneof(fc.constant('offline'), fc.constantFrom(...CONNECTION_MODES));

function createStepArbitrary(weight, action, parameters = {}) {
  return {
    weight,
    arbitrary: fc.record({ action: fc.constant(action), deviceIndex, ...parameters }),
  };
}

/** Most steps address the first record of `mainEntityType`, which forces collisions. */
function createStepsArbitrary(mainEntityType) {
  const target = {
    entityType: fc.oneof({ weight: 2, arbitrary: fc.constant(mainEntityType) }, entityType),
    recordIndex: fc.constantFrom(0, 0, 1),
  };
  const step = fc.oneof(
    createStepArbitrary(12, 'update', { ...target, fieldIndex: fc.option(fc.nat(5)) }),
    createStepArbitrary(3, 'create', target),
    createStepArbitrary(1, 'delete', target),
    createStepArbitrary(2, 'recordPayment', { recordIndex: target.recordIndex }),
    createStepArbitrary(4, 'setConnectionMode', { connectionMode }),
    createStepArbitrary(2, 'killAfterWrites', { writeCount: fc.nat(4) }),
    createStepArbitrary(1, 'revokeToken'),
    createStepArbitrary(1, 'restart'),
    createStepArbitrary(1, 'retryRefusedMutation'),
  );
  return fc.array(step, { minLength: 15, maxLength: 30, size: 'max' });
}

export const scenarioArbitrary = fc.record({
  devices: fc.array(
    fc.record({
      clockOffsetMs: fc.integer({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS }),
      connectionMode,
    }),
    { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT },
  ),
  steps: entityType.chain(createStepsArbitrary),
});
