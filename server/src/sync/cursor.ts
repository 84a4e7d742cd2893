import { ApiError } from '../http/api-error.js';

export interface Cursor {
  epoch: string;
  revision: number;
}

export function formatCursor({ epoch, revision }: Cursor): string {
  return `${epoch}.${revision}`;
}

/** Returns the cursor's revision, or throws a 409 if `latest` cannot have issued it. */
export function parseCursorRevision(cursor: string, latest: Cursor): number {
  const [, epoch, revision] = /^([\w-]+)\.(\d+)$/.exec(cursor) ?? [];
  if (epoch === latest.epoch && Number(revision) <= latest.revision) return Number(revision);
  throw new ApiError({
    statusCode: 409,
    code: 'CURSOR_INVALID',
    message: 'Cuebook needs to download your records again.',
    details: `cursor ${cursor} has an unknown epoch or exceeds revision ${latest.revision}`,
  });
}
