import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort, SERVER_DIRECTORY } from '../../test/real-server/server-process';

/** The real server's development build, as a child process. It seeds the demo organisation. */
export class ApiServer {
  url = '';
  /** What the server printed, including the e-mails that it would have sent. */
  output = '';
  environment;
  private process;

  constructor(environment: { DATABASE_URL: string; STORAGE_DIRECTORY: string }) {
    this.environment = environment;
  }

  /** Keeps its address across restarts. Does nothing while it is running. */
  async start() {
    if (this.process) return;
    this.url ||= `http://localhost:${await findFreePort()}`;
    this.process = spawn(process.execPath, ['dist-dev/dev/main.js'], {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        ...this.environment,
        PORT: new URL(this.url).port,
        PUBLIC_URL: this.url,
        TRUST_PROXY: '1',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    await new Promise((resolve, reject) => {
      this.process.once('exit', (exitCode) =>
        reject(new Error(`The server exited with code ${exitCode}\n${this.output}`)),
      );
      this.process.stdout.on('data', (chunk) => {
        this.output += chunk;
        if (String(chunk).includes('Cuebook server:')) resolve(undefined);
      });
    });
  }

  async stop() {
    if (!this.process) return;
    this.process.kill('SIGKILL');
    await once(this.process, 'exit');
    this.process = undefined;
  }
}
