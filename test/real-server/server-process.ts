import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** The production sources, as compiled by `npm run build:dev`. */
const BUILD_DIRECTORY = path.join(SERVER_DIRECTORY, 'dist-dev/src');
const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  /** Defaults to a free port. */
  port?: number;
  nodeArguments?: string[];
}

export interface ServerProcess {
  url: string;
  port: number;
  child: ChildProcess;
  /** Sends `signal`, and resolves when the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export async function runServerCommand(
  commandName: 'migrate' | 'rotate-epoch',
  databaseUrl: string,
): Promise<void> {
  const scriptPath = path.join(BUILD_DIRECTORY, `commands/${commandName}.js`);
  await promisify(execFile)(process.execPath, [scriptPath], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  while (!hasExited(child)) {
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`The server exited with code ${child.exitCode} before ${url}/health answered`);
}

/** Starts the production entry point in a child process. */
export async function startServerProcess(options: ServerOptions): Promise<ServerProcess> {
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const scriptPath = path.join(BUILD_DIRECTORY, 'main.js');
  const child = spawn(process.execPath, [...(options.nodeArguments ?? []), scriptPath], {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      PORT: String(port),
      PUBLIC_URL: url,
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: 'cuebook@example.com',
      STORAGE_DIRECTORY: options.storageDirectory,
      // Lets each simulated user have their own address, and so their own rate limit.
      TRUST_PROXY: '1',
    },
  });
  const exit = once(child, 'exit');
  await waitUntilHealthy(url, child);

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exit;
  }
  return { url, port, child, stop: stopProcess };
}
