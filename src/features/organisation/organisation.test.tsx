import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { TEST_ORG_ID } from '@test/factories';
import {
  answerDialog,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  signInAs,
} from '@test/render-app';
import { createServerWithMember, MEMBER_ACCOUNT } from '@test/team-factories';

async function renderOrganisationSetup() {
  const app = await renderApp({ isSignedIn: false });
  const account = app.server.database.createAccount(MEMBER_ACCOUNT);
  await signInAs(MEMBER_ACCOUNT);
  return { ...app, account };
}

describe('organisation setup', () => {
  it('uses the picked currency and the phone’s time zone', async () => {
    const { server, account } = await renderOrganisationSetup();

    await fillField('Organisation name', 'Okafor Sound');
    await pressButton('Currency: Euro');
    await fillField('Search', 'chf');
    await pressButton(/Swiss Franc/);
    await pressButton('Create organisation');

    expect(server.database.listRecords(account.orgId, 'organisation')).toMatchObject([
      { name: 'Okafor Sound', currency: 'CHF', timeZone: 'Europe/Dublin' },
    ]);
  });

  it('joins with a code typed in lower case with a hyphen', async () => {
    const { server, getPathname } = await renderOrganisationSetup();
    server.database.invites.push({ id: 'invite', orgId: TEST_ORG_ID, code: 'K7M2QX9P' });

    await pressControl('tab', 'Join a team');
    await fillField('Invite code', 'k7m2-qx9p');
    await pressButton('Join organisation');

    expect(getPathname()).toBe('/');
  });

  it('opens the organisation on Retry after a lost reply', async () => {
    const { server, getPathname } = await renderOrganisationSetup();
    const createOrganisation = server.routes['POST /organisations'];
    server.routes['POST /organisations'] = (request) => {
      createOrganisation(request);
      throw new AxiosError('Network Error');
    };
    await fillField('Organisation name', 'Okafor Sound');
    await pressButton('Create organisation');

    await pressButton('Retry');

    expect(getPathname()).toBe('/');
  });
});

describe('organisation editor', () => {
  it('changes the organisation’s time zone, found by city', async () => {
    const { server } = await renderApp({ path: '/settings/organisation/edit' });

    await pressButton('Time zone: Europe/Paris');
    await fillField('Search', 'mumbai');
    await pressButton(/Asia\/Kolkata/);
    await pressButton('Save changes');

    expect(server.listRecords('organisation')).toMatchObject([{ timeZone: 'Asia/Kolkata' }]);
  });
});

describe('team', () => {
  it('shares the code of a new invite', async () => {
    const { server, services } = await renderApp({ path: '/settings/team' });

    await pressButton('Invite someone');
    await pressButton(/^Share /);

    const [{ code }] = server.database.invites;
    expect(services.shareSheet.sharedTexts).toEqual([
      expect.stringContaining(`${code.slice(0, 4)}-${code.slice(4)}`),
    ]);
  });

  it('revokes an invite', async () => {
    const { server } = await renderApp({ path: '/settings/team' });
    await pressButton('Invite someone');

    await pressButton(/^Revoke /);
    await answerDialog('Revoke');

    expect(server.database.invites).toEqual([]);
  });

  it('removes a member', async () => {
    await renderApp({ path: '/settings/team', server: createServerWithMember().server });

    await pressButton('Actions for Sam Okafor');
    await pressButton('Remove from team');
    await answerDialog('Remove');

    expect(screen.getByText('Members · 1')).toBeOnTheScreen();
  });

  it('transfers ownership', async () => {
    const { server, member } = createServerWithMember();
    await renderApp({ path: '/settings/team', server });

    await pressButton('Actions for Sam Okafor');
    await pressButton('Transfer ownership');
    await answerDialog('Make Owner');

    expect(server.listRecords('membership')).toContainEqual(
      expect.objectContaining({ userId: member.id, role: 'owner' }),
    );
  });
});
