import { access } from 'node:fs/promises';
import path from 'node:path';
import { create as createContentDisposition } from 'content-disposition';
import type { Response } from 'express';

/** The formats that a browser may display. None of them can run a script on this origin. */
const INLINE_CONTENT_TYPES: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.gif': 'image/gif',
  '.webp': 'image/webp',
};

export function getInlineContentType(fileName: string): string | undefined {
  return INLINE_CONTENT_TYPES[path.extname(fileName).toLowerCase()];
}

/** Streams a file. With `nosniff`, a browser trusts the content type whatever the bytes are. */
export async function sendStoredFile(
  response: Response,
  filePath: string,
  fileName: string,
): Promise<void> {
  // A missing file is a server error to log. `sendFile` would answer 404 and disclose `filePath`.
  await access(filePath);
  const inlineContentType = getInlineContentType(fileName);
  response.sendFile(filePath, {
    // The storage directory may lie under a directory whose name starts with a dot.
    dotfiles: 'allow',
    headers: {
      'Cache-Control': 'no-store',
      'Content-Disposition': createContentDisposition(fileName, {
        type: inlineContentType ? 'inline' : 'attachment',
      }),
      'Content-Security-Policy': "script-src 'none'; frame-ancestors 'none'",
      'Content-Type': inlineContentType ?? 'application/octet-stream',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex, nofollow',
    },
  });
}
