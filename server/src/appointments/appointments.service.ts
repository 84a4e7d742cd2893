import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import type { RecordWrite, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { appointmentValuesSchema, type AppointmentValues } from './appointments.schemas.js';
import { appointments } from './appointments.table.js';

@Injectable()
export class AppointmentsService implements WritableEntity<AppointmentValues> {
  readonly entityType = 'appointment';
  readonly table = appointments;
  readonly valuesSchema = appointmentValuesSchema;
  readonly references = [
    { field: 'clientId', entityType: 'client', onDelete: 'set null' },
  ] as const;
  readonly fieldGroups = [
    ['start', 'end'],
    ['clientId', 'contactName'],
  ] as const;

  getLabel(appointment: AppointmentValues): string {
    return appointment.title;
  }

  validateWrite(_context: WriteContext, { values }: RecordWrite<AppointmentValues>): void {
    if (values.end > values.start) return;
    throw new ApiError({
      statusCode: 400,
      code: 'END_NOT_AFTER_START',
      message: 'The appointment must end after it starts.',
      details: `end ${values.end} is not after start ${values.start}`,
    });
  }
}
