import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Serves the output of `npm run build:preview` on a free port. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => void }> {
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}
