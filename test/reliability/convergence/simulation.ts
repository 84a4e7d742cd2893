import { randomUUID } from 'node:crypto';
import { draftPayment } from '@/domain/payments';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { draftDelete, draftUpdate } from '@/sync/mutation-drafts';
import { createMember, createOwner } from '@test/real-server/accounts';
import { createMutation } from '@test/real-server/api-user';
import { createRecordDraft, ENTITY_MODELS, generateValues } from './entity-models';
import { FaultyDevice } from './faulty-device';

/** Keeps the sum of the payments below every deposit, which would absorb them. */
const MAX_PAYMENT_COUNT = 16;

/** Runs one scenario in a new organisation: the Owner has two devices, and a member has one. */
export class Simulation {
  readonly devices: FaultyDevice[] = [];
  /** Each draft whose save succeeded, with its device. */
  readonly edits: { device; draft }[] = [];
  /** The initial values of every record, in order of creation. */
  readonly createdValuesById = new Map();
  private paymentCount = 0;

  async start(server, deviceSettings) {
    const owner = await createOwner(server);
    const users = [owner, owner, await createMember(server, owner)];
    await this.createOneRecordPerType(owner);
    for (const [index, { clockOffsetMs, connectionMode }] of deviceSettings.entries()) {
      const device = new FaultyDevice(users[index], clockOffsetMs);
      this.devices.push(device);
      await device.resume();
      device.connectionMode = connectionMode;
    }
  }

  async runStep(step, stepNumber) {
    const device = this.devices[step.deviceIndex];
    await device.resume();
    const { signal } = device.workspace;
    try {
      await this.performAction(device, step, stepNumber);
    } catch (error) {
      // The app was killed during the save, so the user never saw it succeed.
      if (!signal.aborted) throw error;
    }
    await device.sync();
  }

  /** Ends all faults. The first round delivers each outbox, and the second the last changes. */
  async syncAllDevices() {
    await Promise.all(
      this.devices.map(async (device) => {
        device.connectionMode = 'online';
        await device.restart();
        await device.sync();
        await device.resume();
      }),
    );
    await Promise.all(this.devices.map((device) => device.sync()));
  }

  stop() {
    for (const device of this.devices) device.stop();
  }

  private async createOneRecordPerType(owner) {
    const idsByType = { event: '' };
    const drafts = Object.keys(ENTITY_MODELS)
      .filter((entityType) => ENTITY_MODELS[entityType].getCreateValues)
      .map((entityType) => {
        const draft = createRecordDraft(entityType, 0, (type) => idsByType[type]);
        idsByType[entityType] = draft.entityId;
        return draft;
      });
    const results = await owner.pushMutations(drafts.map(createMutation));
    expect(results.filter((result) => result.statusCode !== 200)).toEqual([]);
    for (const { entityId, values } of drafts) this.createdValuesById.set(entityId, values);

    const attachmentId = randomUUID();
    const upload = await owner.uploadFile(idsByType.event, 'Signed', { id: attachmentId });
    expect(upload.status).toBe(201);
    this.createdValuesById.set(attachmentId, { eventId: idsByType.event });
  }

  private findRecord(device, entityType, recordIndex) {
    const ids = [...this.createdValuesById.keys()];
    const records = device
      .listRecords(entityType)
      .toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
    return records[recordIndex % records.length];
  }

  private createDraft(device, { action, entityType, recordIndex, fieldIndex }, stepNumber) {
    if (action === 'create') {
      const findId = (type) => this.findRecord(device, type, recordIndex)?.id ?? randomUUID();
      const isCreatable = 'getCreateValues' in ENTITY_MODELS[entityType];
      return isCreatable ? createRecordDraft(entityType, stepNumber, findId) : undefined;
    }
    const record = this.findRecord(device, entityType, recordIndex);
    if (!record) return undefined;
    if (action === 'delete') return draftDelete(entityType, record.id);
    const values = generateValues(entityType, stepNumber, fieldIndex);
    return Object.keys(values).length > 0 ? draftUpdate(entityType, record, values) : undefined;
  }

  /** Each payment is another power of two, so it sets its own bit of the event's total in cents. */
  private createPaymentDraft(device, { recordIndex }) {
    const event = this.findRecord(device, 'event', recordIndex);
    if (!event || this.paymentCount === MAX_PAYMENT_COUNT) return undefined;
    return draftPayment(event, 2 ** this.paymentCount++);
  }

  private async saveDraft(device, draft) {
    if (!draft) return;
    await device.save(draft);
    this.edits.push({ device, draft });
    if (draft.operation === 'create') this.createdValuesById.set(draft.entityId, draft.values);
  }

  private async performAction(device, step, stepNumber) {
    switch (step.action) {
      case 'setConnectionMode':
        device.connectionMode = step.connectionMode;
        break;
      case 'killAfterWrites':
        device.storage.remainingWriteCount = step.writeCount;
        break;
      case 'revokeToken':
        await device.revokeToken();
        break;
      case 'restart':
        await device.restart();
        break;
      case 'recordPayment':
        await this.saveDraft(device, this.createPaymentDraft(device, step));
        break;
      case 'retryRefusedMutation': {
        const [entry] = selectRefusedEntries(device.state);
        if (entry) await device.workspace.outbox.retryMutation(entry);
        break;
      }
      default:
        await this.saveDraft(device, this.createDraft(device, step, stepNumber));
    }
  }
}
