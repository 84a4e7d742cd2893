import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { getSingleRow, InjectDatabase, type Database } from '../database/database.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { generateCode } from '../security/secrets.js';
import { invites } from './invites.table.js';

/** Omits the look-alike characters 0, O, 1, I and L. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

const INVITE_COLUMNS = { id: invites.id, code: invites.code, expiresAt: invites.expiresAt };
const IS_USABLE = and(isNull(invites.usedBy), gt(invites.expiresAt, sql`now()`));

function createInvalidInviteError(): ApiError {
  return new ApiError({
    statusCode: 404,
    code: 'INVITE_NOT_FOUND',
    message: "That code isn't valid. It may have expired or been used: ask for a new one.",
    details: 'code does not match an unused, unexpired invite',
  });
}

@Injectable()
export class InvitesService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly memberships: MembershipsService,
    private readonly writeTransactions: WriteTransactionService,
  ) {}

  async createInvite(orgId: string) {
    const code = generateCode(CODE_ALPHABET, CODE_LENGTH);
    const rows = await this.database
      .insert(invites)
      .values({ orgId, code, expiresAt: sql`now() + interval '7 days'` })
      .returning(INVITE_COLUMNS);
    return getSingleRow(rows);
  }

  listUsableInvites(orgId: string) {
    return this.database
      .select(INVITE_COLUMNS)
      .from(invites)
      .where(and(eq(invites.orgId, orgId), IS_USABLE))
      .orderBy(desc(invites.expiresAt));
  }

  async revokeInvite(orgId: string, id: string): Promise<void> {
    const { rowCount } = await this.database
      .delete(invites)
      .where(and(eq(invites.orgId, orgId), eq(invites.id, id), isNull(invites.usedBy)));
    if (rowCount === 0) throw createNotFoundError('id', id);
  }

  async acceptInvite(userId: string, code: string): Promise<void> {
    const [invite] = await this.database.select().from(invites).where(eq(invites.code, code));
    if (!invite) throw createInvalidInviteError();

    await this.writeTransactions.run({ orgId: invite.orgId, userId }, async (context) => {
      const { rowCount } = await context.transaction
        .update(invites)
        .set({ usedBy: userId })
        .where(and(eq(invites.id, invite.id), IS_USABLE));
      if (rowCount === 0) throw createInvalidInviteError();
      await this.memberships.addMember(context, userId, 'member');
    });
  }
}
