import { pressButton } from './actions';
import { chooseFile } from './choose-file';

/** Picks a file on the Files tab, which opens the "New file" sheet. */
export async function pickFile(page, name, content = 'Signed by both parties') {
  await pressButton(page, 'Add a file');
  await chooseFile(page, /^Choose a file/, name, content);
}

export function uploadSharedFile(user, eventId, fileName, content) {
  return user.uploadFile(eventId, content, { fileName, sharedWithClient: 'true' });
}

export function createSharePage(user, eventId) {
  return user.sendRequest('POST', `/events/${eventId}/share-page`);
}

export async function submitPin(page, pin) {
  await page.getByLabel('6-digit PIN').fill(pin);
  await Promise.all([page.waitForEvent('load'), pressButton(page, 'Open my event')]);
}

export async function submitWrongPins(page, correctPin, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await submitPin(page, correctPin === '000000' ? '111111' : '000000');
  }
}
