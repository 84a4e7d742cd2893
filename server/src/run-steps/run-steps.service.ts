import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ApiError } from '../http/api-error.js';
import type { RecordWrite, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import {
  MAX_RUN_STEPS_PER_EVENT,
  runStepValuesSchema,
  type RunStepValues,
} from './run-steps.schemas.js';
import { runSteps } from './run-steps.table.js';

@Injectable()
export class RunStepsService implements WritableEntity<RunStepValues> {
  readonly entityType = 'runStep';
  readonly table = runSteps;
  readonly valuesSchema = runStepValuesSchema;
  readonly references = [{ field: 'eventId', entityType: 'event', onDelete: 'cascade' }] as const;

  getLabel(step: RunStepValues): string {
    return step.label;
  }

  async validateWrite(
    { transaction }: WriteContext,
    { values, storedValues }: RecordWrite<RunStepValues>,
  ): Promise<void> {
    if (storedValues) return;
    const stepCount = await transaction.$count(runSteps, eq(runSteps.eventId, values.eventId));
    if (stepCount < MAX_RUN_STEPS_PER_EVENT) return;
    throw new ApiError({
      statusCode: 409,
      code: 'TOO_MANY_RUN_STEPS',
      message: `A running order can have up to ${MAX_RUN_STEPS_PER_EVENT} steps.`,
      details: `eventId ${values.eventId} already has ${stepCount} runStep records`,
    });
  }
}
