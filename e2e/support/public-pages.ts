import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { createAddressHeader } from '@test/real-server/api-user';
import { fillField, pressButton } from './actions';
import { createSharePage, submitPin, submitWrongPins, uploadSharedFile } from './files';
import { expect } from './fixtures';

const LONG_ORGANISATION_NAME = 'Northlight Sound, Lighting and Entertainment of Greater Lyon';
const LONG_TITLE = 'Anne-Charlotte de Villeneuve and Maximilian Featherstonehaugh';
const MAX_REQUESTS_PER_MINUTE = 30;

async function createOwnerWithLongName(server) {
  const owner = await createOwner(server);
  await owner.sendRequest('PATCH', '/organisations/current', { name: LONG_ORGANISATION_NAME });
  return owner;
}

async function createEventWithLongNames(owner) {
  const eventId = await owner.createEvent({
    title: LONG_TITLE,
    status: 'cancelled',
    startTime: '18:00',
    endTime: '03:00',
    venueName: 'Château de Saint-Rémy-en-Bouzemont-Saint-Genest-et-Isson',
    venueAddress: '1450 route départementale des Grands Vignobles, 51290 Vitry-le-François',
    musicNote: 'Disco early, house later.\nNothing too loud while the grandparents are at dinner.',
  });
  const label = 'Entrance of the wedding party, with speeches by both families';
  await owner.createRecord('runStep', { eventId, time: '19:45', label, note: LONG_TITLE });
  await owner.createRecord('runStep', { eventId, position: 1, label: 'Fireworks' });
  await owner.createRecord('musicEntry', {
    eventId,
    list: 'wanted',
    kind: 'track',
    title: "(I've Had) The Time of My Life (Extended Anniversary Remaster)",
    artist: 'Bill Medley, Jennifer Warnes and the Philharmonic Orchestra',
    durationSec: 610,
  });
  await owner.createRecord('musicEntry', {
    eventId,
    list: 'avoid',
    kind: 'artist',
    artist: 'ABBA',
  });
  const fileName = 'Contract_signed_by_both_parties_final_version_2027-01-10.pdf';
  await uploadSharedFile(owner, eventId, fileName, 'Signed by both parties');
  return eventId;
}

/** Opens the PIN form of a new share page, and returns its PIN. */
async function openPinForm(page, owner, eventId?) {
  const { url, pin } = await createSharePage(owner, eventId ?? (await owner.createEvent()));
  await page.goto(url);
  return pin;
}

async function openRequestForm(page, owner) {
  const { url } = await owner.sendRequest('PUT', '/request-form', { active: true });
  await page.goto(url);
}

function submitForm(page, buttonName) {
  return Promise.all([page.waitForEvent('load'), pressButton(page, buttonName)]);
}

async function submitRequest(page, phone) {
  await fillField(page, 'Your name', 'Nora Blanc');
  await fillField(page, 'Phone', phone);
  await submitForm(page, 'Send request');
}

async function openResetForm(page, server) {
  const user = await createOwner(server);
  const outputLength = server.output.length;
  const findResetUrl = () =>
    /http\S+reset-password\S+/.exec(server.output.slice(outputLength))?.[0];
  await user.sendRequest('POST', '/auth/password-reset/request', {
    email: user.session.user.email,
  });
  await expect.poll(findResetUrl).toBeDefined();
  await page.goto(findResetUrl());
}

async function submitPasswords(page, password, repeatedPassword) {
  await fillField(page, 'New password', password);
  await fillField(page, 'Repeat the new password', repeatedPassword);
  await submitForm(page, 'Save password');
}

/** Every state of every public page: a text that identifies it, and how a visitor reaches it. */
export const PUBLIC_PAGE_STATES = {
  'share-page-pin': {
    text: '6-digit PIN',
    open: async (page, server) => openPinForm(page, await createOwnerWithLongName(server)),
  },
  'share-page-wrong-pin': {
    text: 'That PIN is wrong',
    async open(page, server) {
      await submitWrongPins(page, await openPinForm(page, await createOwner(server)), 1);
    },
  },
  'share-page-locked': {
    text: 'This page is locked',
    async open(page, server) {
      await submitWrongPins(page, await openPinForm(page, await createOwner(server)), 5);
    },
  },
  'share-page': {
    text: 'Drinks reception',
    async open(page, server) {
      const owner = await signInAsDemoOwner(server);
      const eventId = await owner.findEventId('Martin wedding');
      const { url, pin } = await createSharePage(owner, eventId);
      await page.goto(url);
      await submitPin(page, pin);
      // The demo organisation is shared, so the next test finds the event without a share page.
      await owner.sendRequest('DELETE', `/events/${eventId}/share-page`);
    },
  },
  'share-page-empty': {
    text: 'No documents have been shared',
    async open(page, server) {
      await submitPin(page, await openPinForm(page, await createOwner(server)));
    },
  },
  'share-page-long-names': {
    text: 'This event has been cancelled',
    async open(page, server) {
      const owner = await createOwnerWithLongName(server);
      await submitPin(page, await openPinForm(page, owner, await createEventWithLongNames(owner)));
    },
  },
  'share-page-unavailable': {
    text: 'This page is no longer available',
    open: (page, server) => page.goto(`${server.url}/share/unknown`),
  },
  'request-page': {
    text: LONG_ORGANISATION_NAME,
    open: async (page, server) => openRequestForm(page, await createOwnerWithLongName(server)),
  },
  'request-page-error': {
    text: 'Enter your full phone number',
    async open(page, server) {
      await openRequestForm(page, await createOwner(server));
      await submitRequest(page, '06 39');
    },
  },
  'request-page-rate-limited': {
    text: 'Too many attempts',
    async open(page, server) {
      await page.context().setExtraHTTPHeaders(createAddressHeader());
      await openRequestForm(page, await createOwner(server));
      for (let count = 0; count < MAX_REQUESTS_PER_MINUTE; count++) {
        await page.request.post(page.url());
      }
      await submitRequest(page, '06 39 98 52 36');
    },
  },
  'request-page-sent': {
    text: 'has your request',
    async open(page, server) {
      await openRequestForm(page, await createOwnerWithLongName(server));
      await submitRequest(page, '06 39 98 52 36');
    },
  },
  'request-page-unavailable': {
    text: 'This form is no longer available',
    open: (page, server) => page.goto(`${server.url}/request/unknown`),
  },
  'reset-page': { text: 'At least 8 characters', open: openResetForm },
  'reset-page-error': {
    text: "The two passwords don't match",
    async open(page, server) {
      await openResetForm(page, server);
      await submitPasswords(page, 'new password', 'new passwort');
    },
  },
  'reset-page-done': {
    text: 'You have been signed out',
    async open(page, server) {
      await openResetForm(page, server);
      await submitPasswords(page, 'new password', 'new password');
    },
  },
  'reset-page-expired': {
    text: 'This link has expired',
    open: (page, server) => page.goto(`${server.url}/reset-password?token=unknown`),
  },
  'page-not-found': {
    text: 'Page not found',
    open: (page, server) => page.goto(`${server.url}/unknown`),
  },
  'page-error': {
    text: "That didn't work",
    open: (page, server) => page.goto(`${server.url}/calendar/unknown.ics`),
  },
};
