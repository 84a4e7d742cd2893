import { signInOnDevice } from './test-device';
import { createTestServer } from './test-server';

/** Creates an in-memory server with `recordsByType`, and a device of its Owner that has synced. */
export async function createSyncedDevice(recordsByType = {}) {
  const server = createTestServer(recordsByType);
  const api = { baseUrl: 'http://localhost', adapter: server.adapter };
  const device = await signInOnDevice(api, server.database.createSession(server.owner));
  server.requestLog.length = 0;
  return { server, device };
}

/** Lets promises settle without advancing Jest's fake timers. */
export function runPendingTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Changes the device's connection and the server's reachability together. Needs fake timers. */
export async function setOnline({ server, device }, isOnline) {
  server.isReachable = isOnline;
  device.services.network.isOnline.setValue(isOnline);
  await runPendingTasks();
}

/** Picks a file and queues its upload. Needs fake timers. */
export async function enqueueFile(
  device,
  eventId,
  { fileName = 'Contract.pdf', content = 'Signed' } = {},
) {
  const file = await device.services.filePicker.stageFile(fileName, content);
  const details = { fileName, type: 'contract', sharedWithClient: false };
  await device.workspace.uploadQueue.enqueueUpload(eventId, file, details);
  await runPendingTasks();
}

/** Wraps the handler of `route`. `interceptor` receives the request and the original handler. */
export function interceptRoute(server, route, interceptor) {
  const handler = server.routes[route];
  server.routes[route] = (request) => interceptor(request, handler);
}

/** Wraps the handler of `route` for one request. */
export function interceptRouteOnce(server, route, interceptor) {
  interceptRoute(server, route, (request, handler) => {
    server.routes[route] = handler;
    return interceptor(request, handler);
  });
}

/** Returns the list to which the mutations of each later push are added. */
export function recordPushes(server) {
  const pushes = [];
  interceptRoute(server, 'POST /sync/push', (request, handler) => {
    pushes.push(request.body.mutations);
    return handler(request);
  });
  return pushes;
}
