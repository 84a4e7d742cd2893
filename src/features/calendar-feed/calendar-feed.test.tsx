import { answerDialog, pressButton, renderApp } from '@test/render-app';

describe('calendar feed', () => {
  it('copies the link that it has created', async () => {
    const { server, services } = await renderApp({ path: '/settings/calendar-feed' });

    await pressButton('Create my link');
    await pressButton('Copy link');

    const feed = server.database.calendarFeedsByUserId.get(server.owner.id);
    expect(services.clipboard.text).toBe(feed.url);
  });

  it('turns off after a confirmation', async () => {
    const { server } = await renderApp({ path: '/settings/calendar-feed' });
    await pressButton('Create my link');

    await pressButton('Turn off');
    await answerDialog('Turn off');

    expect(server.database.calendarFeedsByUserId.size).toBe(0);
  });
});
