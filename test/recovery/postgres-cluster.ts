import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '@test/real-server/server-process';

const readOutput = (command, ...parameters) =>
  execFileSync(command, parameters, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const readId = (option) => Number(readOutput('id', option, 'postgres'));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Runs a private PostgreSQL cluster, on a free port, for the tests of one file. */
export function setUpPostgresCluster() {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const owner = getClusterOwner();
  const cluster = {
    url: '',
    directory: '',
    runTool: (toolName, ...parameters) =>
      promisify(execFile)(path.join(binaryDirectory, toolName), parameters, {
        ...owner,
        cwd: cluster.directory,
      }),
    runControlCommand: (...parameters) =>
      cluster.runTool('pg_ctl', '--pgdata=data', '--log=postgres.log', ...parameters),
  };

  beforeAll(async () => {
    const port = await findFreePort();
    cluster.url = `postgres://cuebook@127.0.0.1:${port}/postgres`;
    cluster.directory = await mkdtemp(path.join(tmpdir(), 'cuebook-cluster-'));
    await chown(cluster.directory, owner.uid, owner.gid);
    await cluster.runTool('initdb', 'data', '--username=cuebook', '--encoding=UTF8', '--no-locale');
    await cluster.runControlCommand('start', `--options=-p ${port} -k ${cluster.directory}`);
  });

  afterAll(async () => {
    await cluster.runControlCommand('stop', '--mode=immediate');
    await rm(cluster.directory, { recursive: true });
  });

  return cluster;
}
