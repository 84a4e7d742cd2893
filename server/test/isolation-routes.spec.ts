import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { uploadFile } from './support/test-files.js';
import { createFilledOrganisation, readOrganisationState } from './support/test-organisation.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createOwner, createUser, TEST_PASSWORD } from './support/test-user.js';

/** A new entry here exposes a route to anyone. */
const PUBLIC_ROUTES = [
  'GET /calendar/:token.ics',
  'GET /health',
  'GET /request/:token',
  'GET /request/:token/sent',
  'GET /reset-password',
  'GET /share/:token',
  'GET /share/:token/files/:attachmentId',
  'POST /auth/password-reset/confirm',
  'POST /auth/password-reset/request',
  'POST /auth/sign-in',
  'POST /auth/sign-up',
  'POST /request/:token',
  'POST /reset-password',
  'POST /share/:token',
];

/** The routes that take an id, each with a request for the id of another organisation. */
const ID_REQUESTS = {
  'DELETE /events/:eventId/share-page': ({ http }, { ids }) =>
    http.delete(`/events/${ids.event}/share-page`),
  'DELETE /invites/:id': ({ http }, { inviteId }) => http.delete(`/invites/${inviteId}`),
  'DELETE /members/:userId': ({ http }, { member }) => http.delete(`/members/${member.id}`),
  'GET /attachments/:id/content': ({ http }, { ids }) =>
    http.get(`/attachments/${ids.attachment}/content`),
  'PATCH /members/:userId': ({ http }, { member }) =>
    http.patch(`/members/${member.id}`).send({ role: 'owner' }),
  'POST /events/:eventId/attachments': (user, { ids }) => uploadFile(user, ids.event),
  'POST /events/:eventId/share-page': ({ http }, { ids }) =>
    http.post(`/events/${ids.event}/share-page`),
  'POST /events/:eventId/share-page/pin': ({ http }, { ids }) =>
    http.post(`/events/${ids.event}/share-page/pin`),
};

const password = TEST_PASSWORD;
const organisationDetails = { name: 'Bassline', currency: 'USD', timeZone: 'UTC' };

/** The routes that act on the caller's own data, each with a valid request. */
const OWN_DATA_REQUESTS = {
  'DELETE /me': { body: { password } },
  'DELETE /me/calendar-feed': {},
  'DELETE /organisations/current': { body: { password } },
  'GET /activities': {},
  'GET /exports/workbook': {},
  'GET /invites': {},
  'GET /live': { errorCode: 'MALFORMED_REQUEST' },
  'GET /me': {},
  'GET /me/calendar-feed': {},
  'GET /music/search': { query: { q: 'get l' } },
  'GET /notifications/missed': {},
  'GET /places/search': { query: { q: 'Nantes' } },
  'GET /sync/pull': {},
  'PATCH /me': { body: { displayName: 'Kim' } },
  'PATCH /organisations/current': { body: organisationDetails },
  'POST /activities/read': { body: { sequence: 1_000 } },
  'POST /auth/change-password': { body: { currentPassword: password, newPassword: password } },
  'POST /auth/sign-out': {},
  'POST /auth/verify-password': { body: { password } },
  'POST /device-tokens': { body: { token: 'device', platform: 'ios' } },
  'POST /imports/preview': {
    body: { entityType: 'event' },
    file: 'Title,Date,Client\nGala,2027-07-14,Léa Martin',
  },
  'POST /invites': {},
  'POST /invites/accept': { body: { code: 'AAAAAAAA' }, errorCode: 'INVITE_NOT_FOUND' },
  'POST /me/calendar-feed': {},
  'POST /organisations': { body: organisationDetails, errorCode: 'ALREADY_A_MEMBER' },
  'POST /request-form/link': {},
  'POST /sync/push': { body: { sentAt: new Date().toISOString(), mutations: [] } },
  'PUT /request-form': { body: { active: false } },
};

const PROTECTED_ROUTES = [...Object.keys(ID_REQUESTS), ...Object.keys(OWN_DATA_REQUESTS)];

const server = useTestServer();
let organisation;
let organisationState;
let removedMember;

beforeAll(async () => {
  organisation = await createFilledOrganisation(server);
  removedMember = await createMember(server, organisation.owner);
  await organisation.owner.http.delete(`/members/${removedMember.id}`).expect(204);
  organisationState = await readOrganisationState(organisation);
});

/** Lists the routes that Express serves, as `METHOD /path`. */
function listRoutes() {
  const { stack } = server.application.getHttpAdapter().getInstance().router;
  const routes = stack
    .filter(({ route }) => route && !route.path.includes('*'))
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
  // A route with its own middleware appears again, with or without a trailing slash.
  return [...new Set(routes.map((route) => route.replace(/\/$/, '')))];
}

function sendRequest(http, route) {
  const [method, pathPattern] = route.split(' ');
  return http[method.toLowerCase()](pathPattern.replace(/:\w+/g, randomUUID()));
}

/** Returns the routes that do not refuse `http` with the error `code`. */
async function listRoutesNotRefusing(http, routes, code) {
  const matchingRoutes: string[] = [];
  for (const route of routes) {
    const response = await sendRequest(http, route);
    if (response.body.code !== code) matchingRoutes.push(route);
  }
  return matchingRoutes.sort();
}

describe('routes', () => {
  it('are all listed in this file', () => {
    expect(new Set([...PUBLIC_ROUTES, ...PROTECTED_ROUTES])).toEqual(new Set(listRoutes()));
  });

  it('need a token, except the public routes', async () => {
    const routes = await listRoutesNotRefusing(
      request(server.url),
      listRoutes(),
      'UNAUTHENTICATED',
    );

    expect(routes).toEqual(PUBLIC_ROUTES);
  });

  it('need an organisation, except the account routes', async () => {
    const { http } = await createUser(server);
    const routes = PROTECTED_ROUTES.filter((route) => route !== 'POST /auth/sign-out');

    expect(await listRoutesNotRefusing(http, routes, 'ORGANISATION_REQUIRED')).toEqual([
      'DELETE /me',
      'GET /me',
      'PATCH /me',
      'POST /auth/change-password',
      'POST /auth/verify-password',
      'POST /invites/accept',
      'POST /organisations',
    ]);
  });
});

describe("a removed member's token", () => {
  it.each(PROTECTED_ROUTES)('is refused by %s', async (route) => {
    const response = await sendRequest(removedMember.http, route);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'MEMBERSHIP_ENDED' });
  });
});

describe("another organisation's token", () => {
  it.each(Object.entries(ID_REQUESTS))('gets 404 from %s', async (_route, sendIdRequest) => {
    const response = await sendIdRequest(await createOwner(server), organisation);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
    expect(await readOrganisationState(organisation)).toEqual(organisationState);
  });

  it.each(Object.entries(OWN_DATA_REQUESTS))(
    'reads and changes nothing through %s',
    async (route, { body, query = {}, file, errorCode }) => {
      const { http } = await createOwner(server);
      const ids = [organisation.inviteId, ...Object.values(organisation.ids)];
      const pendingRequest = sendRequest(http, route).query(query);

      const response = await (file
        ? pendingRequest.field(body).attach('file', Buffer.from(file), 'events.csv')
        : pendingRequest.send(body));

      expect(response.ok ? undefined : response.body.code).toBe(errorCode);
      expect(ids.filter((id) => response.text?.includes(id))).toEqual([]);
      expect(await readOrganisationState(organisation)).toEqual(organisationState);
    },
  );
});
