import { Injectable } from '@nestjs/common';
import type { WritableEntity } from '../revisions/synced-entity.js';
import { requestValuesSchema, type RequestValues } from './requests.schemas.js';
import { requests } from './requests.table.js';

@Injectable()
export class RequestsService implements WritableEntity<RequestValues> {
  readonly entityType = 'request';
  readonly table = requests;
  readonly valuesSchema = requestValuesSchema;
  readonly isInActivityFeed = true;
  readonly references = [{ field: 'eventId', entityType: 'event', onDelete: 'set null' }] as const;
  readonly fieldGroups = [['status', 'eventId']] as const;

  getLabel(request: RequestValues): string {
    return request.contactName;
  }
}
