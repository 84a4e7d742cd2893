import { execSync } from 'node:child_process';
import { SERVER_DIRECTORY } from './server-process';

/** Compiles the sources that `startServerProcess` runs. It is also a Jest `globalSetup`. */
export default function buildServer(): void {
  execSync('npm run --silent build:dev', { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
}
