import type { RequestFormRecord, RequestFormSettings } from '@/services/api/generated';
import { requireOwner, type RouteRequest, type Routes } from './route';

function generateFormUrl(): string {
  return `http://localhost/request/${crypto.randomUUID()}`;
}

function upsertForm(request: RouteRequest, values: Partial<RequestFormRecord>): RequestFormRecord {
  const { orgId } = requireOwner(request);
  const [storedForm] = request.database.listRecords(orgId, 'requestForm');
  const newForm = { id: crypto.randomUUID(), orgId, url: generateFormUrl(), active: false };
  const form = { ...newForm, ...storedForm, ...values };
  request.database.setRecord(orgId, 'requestForm', form.id, form);
  return form;
}

export const requestFormRoutes: Routes = {
  'PUT /request-form': (request: RouteRequest<RequestFormSettings>) =>
    upsertForm(request, request.body),

  'POST /request-form/link': (request: RouteRequest) =>
    upsertForm(request, { url: generateFormUrl() }),
};
