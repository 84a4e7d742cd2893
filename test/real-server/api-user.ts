import { randomBytes, randomUUID } from 'node:crypto';
import type {
  Change,
  Invite,
  Mutation,
  MutationResult,
  OrganisationRecord,
  PullResponse,
  PushResponse,
  Session,
} from '../../src/services/api/generated';

const PASSWORD = 'correct horse battery';

export function createMutation(
  fields: Pick<Mutation, 'entityType' | 'operation'> & Partial<Mutation>,
): Mutation {
  return {
    id: randomUUID(),
    entityId: randomUUID(),
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

/** One user's HTTP client for a running server. */
export class ApiUser {
  readonly email = `${randomUUID()}@example.com`;
  id = '';
  orgId = '';
  token = '';
  private readonly forwardedAddress = `10.${randomBytes(3).join('.')}`;

  constructor(public serverUrl: string) {}

  get headers(): Record<string, string> {
    return { Authorization: `Bearer ${this.token}`, 'X-Forwarded-For': this.forwardedAddress };
  }

  /** Returns the reply's JSON body, or throws unless its status is 2xx. */
  async request<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const response = await fetch(`${this.serverUrl}${path}`, {
      method,
      headers: { ...this.headers, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null') as Reply;
  }

  async authenticate(action: 'sign-up' | 'sign-in'): Promise<Session> {
    const credentials = { email: this.email, password: PASSWORD, displayName: 'Alex Moreau' };
    const session = await this.request<Session>('POST', `/auth/${action}`, credentials);
    this.token = session.token;
    this.id = session.user.id;
    return session;
  }

  async uploadFile(eventId: string, id: string, content: string | Blob): Promise<Response> {
    const body = new FormData();
    body.append('id', id);
    body.append('fileName', 'Contract.pdf');
    body.append('file', new Blob([content]));
    const url = `${this.serverUrl}/events/${eventId}/attachments`;
    return fetch(url, { method: 'POST', headers: this.headers, body });
  }

  async pushMutations(mutations: Mutation[]): Promise<MutationResult[]> {
    const body = { sentAt: new Date().toISOString(), mutations };
    const { results } = await this.request<PushResponse>('POST', '/sync/push', body);
    return results;
  }

  /** Pulls every page after `cursor`. `pagePaths` lists the requests that it made. */
  async pullChanges(cursor?: string) {
    const changes: Change[] = [];
    const pagePaths: string[] = [];
    let page: PullResponse;
    do {
      const pagePath = cursor ? `/sync/pull?cursor=${cursor}` : '/sync/pull';
      page = await this.request<PullResponse>('GET', pagePath);
      changes.push(...page.changes);
      pagePaths.push(pagePath);
      cursor = page.cursor;
    } while (page.hasMore);
    return { changes, cursor, pagePaths };
  }
}

/** Signs up the Owner of a new organisation. */
export async function createOwner(serverUrl: string): Promise<ApiUser> {
  const owner = new ApiUser(serverUrl);
  await owner.authenticate('sign-up');
  const details = { name: 'Northlight Sound', currency: 'EUR', timeZone: 'Europe/Paris' };
  const organisation = await owner.request<OrganisationRecord>('POST', '/organisations', details);
  owner.orgId = organisation.id;
  return owner;
}

/** Signs up a member of the Owner's organisation. */
export async function createMember(owner: ApiUser): Promise<ApiUser> {
  const member = new ApiUser(owner.serverUrl);
  await member.authenticate('sign-up');
  const { code } = await owner.request<Invite>('POST', '/invites');
  await member.request('POST', '/invites/accept', { code });
  member.orgId = owner.orgId;
  return member;
}
