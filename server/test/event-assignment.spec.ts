import { useTestServer } from './support/test-server.js';
import { createMember, createOwner } from './support/test-user.js';

const server = useTestServer();

describe('assignedUserIds', () => {
  it('stores each member once', async () => {
    const owner = await createOwner(server);

    const eventId = await owner.createEvent({ assignedUserIds: [owner.id, owner.id] });

    expect(await owner.findRecord('event', eventId)).toMatchObject({ assignedUserIds: [owner.id] });
  });

  it("refuses another organisation's member", async () => {
    const owner = await createOwner(server);
    const otherOwner = await createOwner(server);
    const eventId = await owner.createEvent();

    const result = await owner.updateRecord('event', eventId, { assignedUserIds: [otherOwner.id] });

    expect(result).toMatchObject({
      statusCode: 404,
      details: expect.stringContaining('assignedUserIds'),
    });
  });

  it('keeps an event editable after its member is removed', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);
    const eventId = await owner.createEvent({ assignedUserIds: [member.id] });
    await owner.http.delete(`/members/${member.id}`).expect(204);

    const result = await owner.updateRecord('event', eventId, { title: 'Roux wedding' });

    expect(result.statusCode).toBe(200);
  });
});
