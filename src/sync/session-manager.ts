import { createApiClient, type ApiClient, type ApiConnection } from '@/services/api/api-client';
import { signOut, type ErrorBody, type Session, type User } from '@/services/api/generated';
import type { SecureStore } from '@/services/device/secure-store';
import { ObservableValue } from '@/utils/observable-value';
import { ScopedStorage } from './scoped-storage';
import { readStoredSession, removeStoredSession, writeStoredSession } from './stored-session';
import { clearWorkspaceData, Workspace, type WorkspaceServices } from './workspace';

export interface SessionServices extends WorkspaceServices {
  api: ApiConnection;
  secureStore: SecureStore;
}

export interface SignedInState extends Session {
  status: 'signedIn';
  client: ApiClient;
  /** True if the session was resumed at launch, without the user entering their password. */
  isRestored: boolean;
  /** Undefined until the user has an organisation. */
  workspace?: Workspace;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  /** `notice` tells the user why the server ended their session. */
  | { status: 'signedOut'; notice?: string }
  | SignedInState;

/** Owns the token, and creates and stops the workspace that belongs to it. */
export class SessionManager {
  readonly state = new ObservableValue<SessionState>({ status: 'loading' });
  /** For the routes that need no token. */
  readonly publicClient: ApiClient;
  private abortController = new AbortController();

  constructor(private readonly services: SessionServices) {
    this.publicClient = createApiClient(services.api);
  }

  /** Resumes the stored session, without a request. */
  async restoreSession(): Promise<void> {
    try {
      const session = await readStoredSession(this.services.secureStore);
      if (session) await this.openSession(session, { isRestored: true });
      else this.state.setValue({ status: 'signedOut' });
    } catch (error) {
      this.state.setValue({ status: 'failed', error });
    }
  }

  async startSession(session: Session): Promise<void> {
    await this.removeFormerOrganisationData(session.user);
    await writeStoredSession(this.services.secureStore, session);
    await this.openSession(session, { isRestored: false });
  }

  /** Stores a changed profile, and opens the workspace when the user has joined an organisation. */
  async updateUser(user: User): Promise<void> {
    const state = this.state.getValue();
    if (state.status !== 'signedIn') return;
    const session = { token: state.token, user };
    if (user.orgId !== state.user.orgId) return this.startSession(session);
    await writeStoredSession(this.services.secureStore, session);
    this.state.setValue({ ...state, user });
  }

  /** Removes the user's data from the phone, including unsent changes. Works offline. */
  async signOut(): Promise<void> {
    const state = this.state.getValue();
    if (state.status !== 'signedIn') return;
    await this.clearDataAndEndSession(state.user);
    // Without a connection the token stays valid on the server until it expires.
    signOut({ client: this.publicClient, auth: state.token }).catch(() => undefined);
  }

  /** Cancels requests, timers and storage writes. The stored session stays. */
  stop(): void {
    this.abortController.abort();
  }

  private async openSession(
    { token, user }: Session,
    { isRestored }: Pick<SignedInState, 'isRestored'>,
  ): Promise<void> {
    this.stop();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const client = createApiClient(this.services.api, {
      token,
      signal,
      onUnauthenticated: (refusal) => {
        if (!signal.aborted) void this.handleUnauthenticated(user, refusal);
      },
    });
    const workspace = user.orgId
      ? new Workspace(this.services, { userId: user.id, orgId: user.orgId }, client, signal)
      : undefined;
    await workspace?.open();
    if (signal.aborted) return;
    this.state.setValue({ status: 'signedIn', token, user, client, isRestored, workspace });
  }

  /** The outbox stays for the user's next sign-in, unless they lost access to the organisation. */
  private async handleUnauthenticated(user: User, refusal: ErrorBody): Promise<void> {
    if (refusal.code === 'MEMBERSHIP_ENDED')
      await this.clearDataAndEndSession(user, refusal.message);
    else await this.endSession(refusal.message);
  }

  private async endSession(notice?: string): Promise<void> {
    this.stop();
    await removeStoredSession(this.services.secureStore);
    this.state.setValue({ status: 'signedOut', notice });
  }

  /** The token goes last, so that an interruption cannot leave records without their session. */
  private async clearDataAndEndSession(
    { id: userId, orgId }: User,
    notice?: string,
  ): Promise<void> {
    this.stop();
    try {
      if (orgId) await clearWorkspaceData(this.services, { userId, orgId });
    } finally {
      await this.endSession(notice);
    }
  }

  /** A member who is removed while signed out never receives `MEMBERSHIP_ENDED`. */
  private async removeFormerOrganisationData({ id: userId, orgId }: User): Promise<void> {
    const storage = new ScopedStorage(this.services.keyValueStore, `${userId}/`);
    const keys = await storage.listKeys();
    for (const storedOrgId of new Set(keys.map((key) => key.slice(0, key.indexOf('/'))))) {
      if (storedOrgId === orgId) continue;
      await clearWorkspaceData(this.services, { userId, orgId: storedOrgId });
    }
  }
}
