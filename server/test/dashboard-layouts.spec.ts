import { DASHBOARD_CARD_KEYS } from '../src/dashboard-layouts/dashboard-layouts.schemas.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createOwner, signIn, TestUser } from './support/test-user.js';

const server = useTestServer();

async function createOwnerWithLayout() {
  const owner = await createOwner(server);
  const [layout] = await owner.listRecords('dashboardLayout');
  return { owner, layoutId: layout.id };
}

describe('dashboard layouts', () => {
  it('gives a new member one layout, their own, with every card', async () => {
    const member = await createMember(server, await createOwner(server));

    expect(await member.listRecords('dashboardLayout')).toMatchObject([
      { userId: member.id, cards: DASHBOARD_CARD_KEYS },
    ]);
  });

  it.each([[['newRequests', 'summary']], [[]]])('stores the cards %j in order', async (cards) => {
    const { owner, layoutId } = await createOwnerWithLayout();

    await owner.updateRecord('dashboardLayout', layoutId, { cards });

    expect((await owner.findRecord('dashboardLayout', layoutId)).cards).toEqual(cards);
  });

  it("answers 404 to an update of a colleague's layout", async () => {
    const { owner, layoutId } = await createOwnerWithLayout();
    const member = await createMember(server, owner);

    const result = await member.updateRecord('dashboardLayout', layoutId, { cards: [] });

    expect(result.statusCode).toBe(404);
  });

  it.each([[['weather']], [['summary', 'summary']]])('refuses the cards %j', async (cards) => {
    const { owner, layoutId } = await createOwnerWithLayout();

    const result = await owner.updateRecord('dashboardLayout', layoutId, { cards });

    expect(result.statusCode).toBe(400);
  });

  it.each(['create', 'delete'])('refuses the operation %s', async (operation) => {
    const { owner, layoutId } = await createOwnerWithLayout();

    const result = await owner.pushMutation({
      entityType: 'dashboardLayout',
      entityId: layoutId,
      operation,
    });

    expect(result.statusCode).toBe(403);
  });

  it('gives the default layout to a member who is removed and joins again', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);
    const [layout] = await member.listRecords('dashboardLayout');
    await member.updateRecord('dashboardLayout', layout.id, { cards: [] });
    await owner.http.delete(`/members/${member.id}`).expect(204);

    const returningMember = new TestUser(server, (await signIn(server, member.email)).body);
    const { body: invite } = await owner.http.post('/invites');
    await returningMember.http.post('/invites/accept').send({ code: invite.code }).expect(200);

    expect(await returningMember.listRecords('dashboardLayout')).toMatchObject([
      { cards: DASHBOARD_CARD_KEYS },
    ]);
  });

  it('writes no Activity entry for an update', async () => {
    const { owner, layoutId } = await createOwnerWithLayout();

    await owner.updateRecord('dashboardLayout', layoutId, { cards: ['summary'] });

    expect((await owner.http.get('/activities')).body.activities).toEqual([]);
  });
});
