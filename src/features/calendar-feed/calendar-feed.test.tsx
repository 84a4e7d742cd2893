import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { answerDialog, pressButton, renderApp } from '@test/render-app';

describe('calendar feed', () => {
  it('copies the link that it has created', async () => {
    const { server, services } = await renderApp({ path: '/settings/calendar-feed' });

    await pressButton('Create my link');
    await pressButton('Copy link');

    const feed = server.database.calendarFeedsByUserId.get(server.owner.id);
    expect(services.clipboard.text).toBe(feed.url);
  });

  it("copies the link and opens Google Calendar's subscription page", async () => {
    const { server, services } = await renderApp({ path: '/settings/calendar-feed' });
    await pressButton('Create my link');

    await pressButton(/Add to Google Calendar/);

    const feed = server.database.calendarFeedsByUserId.get(server.owner.id);
    expect(services.clipboard.text).toBe(feed.url);
    expect(services.links.openedUrls).toEqual([
      'https://calendar.google.com/calendar/u/0/r/settings/addbyurl',
    ]);
  });

  it('offers Apple Calendar on iOS only', async () => {
    await renderApp({ path: '/settings/calendar-feed' });

    await pressButton('Create my link');

    const expectedCount = Platform.OS === 'ios' ? 1 : 0;
    expect(screen.queryAllByText('Add to Apple Calendar')).toHaveLength(expectedCount);
  });

  it('turns off after a confirmation', async () => {
    const { server } = await renderApp({ path: '/settings/calendar-feed' });
    await pressButton('Create my link');

    await pressButton('Turn off');
    await answerDialog('Turn off');

    expect(server.database.calendarFeedsByUserId.size).toBe(0);
  });
});
