import type {
  ActivityEntry,
  CalendarFeedLink,
  Change,
  Invite,
  Session,
  User,
} from '@/services/api/generated';
import type { EntityType, FieldValues } from '@/services/api/records';

export interface Account extends User {
  password: string;
}

interface StoredChange {
  orgId: string;
  revision: number;
  entityType: EntityType;
  entityId: string;
  record: FieldValues | null;
}

/** The in-memory server's state. Tests read and arrange it directly. */
export class InMemoryDatabase {
  readonly accounts: Account[] = [];
  readonly accountsByToken = new Map<string, Account>();
  readonly endedMembershipTokens = new Set<string>();
  invites: (Invite & { orgId: string })[] = [];
  /** Oldest first. Mutations add none. */
  readonly activities: ActivityEntry[] = [];
  readonly calendarFeedsByUserId = new Map<string, CalendarFeedLink>();
  /** Replacing it invalidates every cursor, like a restore from backup. */
  epoch = crypto.randomUUID();
  latestRevision = 0;
  private readonly changes = new Map<string, StoredChange>();

  createAccount(details: Pick<Account, 'email' | 'password' | 'displayName'>): Account {
    const notificationPreferences = { events: true, clients: true, requests: true, files: true };
    const account = { ...details, id: crypto.randomUUID(), orgId: null, notificationPreferences };
    this.accounts.push(account);
    return account;
  }

  createSession(account: Account): Session {
    const token = crypto.randomUUID();
    this.accountsByToken.set(token, account);
    return { token, user: convertToUser(account) };
  }

  addMember(account: Account, orgId: string, role: 'owner' | 'member'): void {
    const { id: userId, displayName, email } = account;
    const id = crypto.randomUUID();
    const joinedAt = new Date().toISOString();
    account.orgId = orgId;
    this.setRecord(orgId, 'membership', id, {
      id,
      orgId,
      userId,
      role,
      displayName,
      email,
      joinedAt,
    });
  }

  /** Deletes the user's membership and revokes their tokens. */
  removeMember(userId: string): void {
    const account = this.accounts.find(({ id }) => id === userId);
    if (!account?.orgId) return;
    const membership = this.listRecords(account.orgId, 'membership').find(
      (record) => record.userId === userId,
    );
    this.setRecord(account.orgId, 'membership', String(membership?.id), null);
    account.orgId = null;
    for (const [token, { id }] of this.accountsByToken) {
      if (id === userId) this.endedMembershipTokens.add(token);
    }
  }

  /** Stores a record, or deletes it if `record` is null. */
  setRecord(
    orgId: string,
    entityType: EntityType,
    entityId: string,
    record: FieldValues | null,
  ): void {
    const key = `${entityType}/${entityId}`;
    // Reinserting keeps the map in revision order.
    this.changes.delete(key);
    this.changes.set(key, { orgId, revision: ++this.latestRevision, entityType, entityId, record });
  }

  findRecord(orgId: string, entityType: EntityType, entityId: string): FieldValues | undefined {
    const change = this.changes.get(`${entityType}/${entityId}`);
    return change?.orgId === orgId ? (change.record ?? undefined) : undefined;
  }

  listRecords(orgId: string, entityType: EntityType): FieldValues[] {
    return this.listChanges(orgId, 0).flatMap((change) =>
      change.entityType === entityType && change.record ? [change.record] : [],
    );
  }

  listChanges(orgId: string, afterRevision: number): (Change & { revision: number })[] {
    const changes = [...this.changes.values()].filter(
      (change) => change.orgId === orgId && change.revision > afterRevision,
    );
    // Records are stored as the app sent them, without the real server's validation.
    return changes as (StoredChange & Change)[];
  }
}

export function convertToUser({ password: _password, ...user }: Account): User {
  return user;
}
