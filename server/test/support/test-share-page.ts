import request from 'supertest';

/** Creates an event's share page, and a `browser` that keeps its cookies. */
export async function createSharePage(server, user, eventId) {
  const { body } = await user.http.post(`/events/${eventId}/share-page`).expect(201);
  const pagePath = new URL(body.url).pathname;
  const browser = request.agent(server.url);
  const submitPin = (pin) => browser.post(pagePath).type('form').send({ pin });

  async function readUnlockedPage() {
    await submitPin(body.pin).expect(303);
    return (await browser.get(pagePath).expect(200)).text;
  }

  return { pagePath, pin: body.pin, browser, submitPin, readUnlockedPage };
}
