import { Injectable } from '@nestjs/common';
import type { WriteContext } from '../revisions/write-context.js';

/** Each method runs inside the write transaction, so a rejection rolls the change back. */
export interface MembershipListener {
  onMemberAdded?(context: WriteContext, userId: string): Promise<void> | void;
  /** Also runs for every member of an organisation that is being deleted. */
  onMemberRemoved?(context: WriteContext, userId: string): Promise<void> | void;
  /** Runs while the organisation's records still exist. */
  onOrganisationDeleting?(context: WriteContext): Promise<void> | void;
}

/** Lets a feature react to membership changes without being imported by this module. */
@Injectable()
export class MembershipLifecycle {
  private readonly listeners: MembershipListener[] = [];

  addListener(listener: MembershipListener): void {
    this.listeners.push(listener);
  }

  async emitMemberAdded(context: WriteContext, userId: string): Promise<void> {
    for (const listener of this.listeners) await listener.onMemberAdded?.(context, userId);
  }

  async emitMemberRemoved(context: WriteContext, userId: string): Promise<void> {
    for (const listener of this.listeners) await listener.onMemberRemoved?.(context, userId);
  }

  async emitOrganisationDeleting(context: WriteContext): Promise<void> {
    for (const listener of this.listeners) await listener.onOrganisationDeleting?.(context);
  }
}
