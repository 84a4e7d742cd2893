import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { MembershipLifecycle } from '../memberships/membership-lifecycle.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import {
  DASHBOARD_CARD_KEYS,
  dashboardLayoutValuesSchema,
  type DashboardLayoutValues,
} from './dashboard-layouts.schemas.js';
import { dashboardLayouts } from './dashboard-layouts.table.js';

@Injectable()
export class DashboardLayoutsService
  implements WritableEntity<DashboardLayoutValues>, OnModuleInit
{
  readonly entityType = 'dashboardLayout';
  readonly table = dashboardLayouts;
  readonly valuesSchema = dashboardLayoutValuesSchema;
  readonly operations = ['update'] as const;

  constructor(
    private readonly membershipLifecycle: MembershipLifecycle,
    private readonly revisions: RevisionsService,
  ) {}

  onModuleInit(): void {
    this.membershipLifecycle.addListener({
      onMemberAdded: (context, userId) => this.createDefaultLayout(context, userId),
      onMemberRemoved: (context, userId) => this.deleteLayout(context, userId),
    });
  }

  getLabel(): string {
    return 'Your dashboard';
  }

  private async createDefaultLayout(context: WriteContext, userId: string): Promise<void> {
    const id = randomUUID();
    await context.transaction.insert(dashboardLayouts).values({
      id,
      orgId: context.orgId,
      userId,
      cards: [...DASHBOARD_CARD_KEYS],
      updatedAt: new Date(),
    });
    await this.revisions.markChanged(context, this.entityType, id, { ownerUserId: userId });
  }

  private async deleteLayout(context: WriteContext, userId: string): Promise<void> {
    const deletedLayouts = await context.transaction
      .delete(dashboardLayouts)
      .where(eq(dashboardLayouts.userId, userId))
      .returning({ id: dashboardLayouts.id });
    const deletedIds = deletedLayouts.map((layout) => layout.id);
    await this.revisions.markDeleted(context, this.entityType, deletedIds);
  }
}
