import { createDeployment } from '@test/real-server/deployment';

/** Runs a server process on its own database for the tests of one file. */
export function setUpRealServer(getPostgresUrl = () => undefined) {
  const context = {
    deployment: undefined,
    server: undefined,
    /** Starts a new process at the address of the stopped one. */
    async startServerAgain() {
      context.server = await context.deployment.startServer({ port: context.server.port });
    },
  };

  beforeAll(async () => {
    context.deployment = await createDeployment(getPostgresUrl());
    context.server = await context.deployment.startServer();
  });

  afterAll(() => context.deployment.destroy());

  return context;
}
