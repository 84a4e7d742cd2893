import type { Mutation } from '../../src/services/api/generated';
import { createMutation, type ApiUser } from './api-user';

const MUTATIONS_PER_PUSH = 5;

function createClientMutation(): Mutation {
  return createMutation({ entityType: 'client', operation: 'create', values: { name: 'Léa' } });
}

/** One user's repeated sync cycles, and what the server acknowledged and returned. */
export class SyncLoad {
  readonly errors: unknown[] = [];
  readonly acknowledgedIds: string[] = [];
  private readonly pulledIds = new Set<string>();
  private unacknowledgedMutations: Mutation[] | undefined;
  private cursor: string | undefined;

  constructor(readonly user: ApiUser) {}

  /** Pushes new clients, or the previous ones if their push failed, then pulls. */
  async runCycle(): Promise<void> {
    try {
      await this.push();
      const { changes, cursor } = await this.user.pullChanges(this.cursor);
      for (const change of changes) this.pulledIds.add(change.entityId);
      this.cursor = cursor;
    } catch (error) {
      this.errors.push(error);
    }
  }

  /** Returns the acknowledged ids that no incremental pull has returned. */
  listLostIds(): string[] {
    return this.acknowledgedIds.filter((id) => !this.pulledIds.has(id));
  }

  private async push(): Promise<void> {
    const mutations = (this.unacknowledgedMutations ??= Array.from(
      { length: MUTATIONS_PER_PUSH },
      createClientMutation,
    ));
    const results = await this.user.pushMutations(mutations);
    const refusal = results.find((result) => result.statusCode !== 200);
    if (refusal) throw new Error(`Mutation refused: ${refusal.details}`);
    this.acknowledgedIds.push(...mutations.map((mutation) => mutation.entityId));
    this.unacknowledgedMutations = undefined;
  }
}
