import { eq } from 'drizzle-orm';
import request from 'supertest';
import { activities } from '../src/activities/activities.table.js';
import { rateLimits } from '../src/rate-limits/rate-limits.table.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createOwner } from './support/test-user.js';

const server = useTestServer();

const CONTACT = { contactName: 'Nora Blanc', email: 'nora@example.com' };

async function setFormActive(owner, active) {
  const { body } = await owner.http.put('/request-form').send({ active }).expect(200);
  return new URL(body.url).pathname;
}

async function createActiveForm(organisationDetails = {}) {
  const owner = await createOwner(server, organisationDetails);
  return { owner, formPath: await setFormActive(owner, true) };
}

function getPage(path) {
  return request(server.url).get(path);
}

function submitForm(formPath, fields) {
  return request(server.url).post(formPath).type('form').send(fields);
}

describe('request form settings', () => {
  it('has no link until the Owner turns the form on', async () => {
    const owner = await createOwner(server);

    expect(await owner.listRecords('requestForm')).toEqual([]);
  });

  it('syncs the link to members', async () => {
    const { owner, formPath } = await createActiveForm();
    const member = await createMember(server, owner);

    expect(await member.listRecords('requestForm')).toMatchObject([
      { active: true, url: `http://localhost${formPath}` },
    ]);
  });

  it('refuses changes by a member', async () => {
    const member = await createMember(server, await createOwner(server));

    await member.http.put('/request-form').send({ active: true }).expect(403);
    await member.http.post('/request-form/link').expect(403);
  });

  it('refuses submissions while the form is off', async () => {
    const { owner, formPath } = await createActiveForm();

    await setFormActive(owner, false);

    await submitForm(formPath, CONTACT).expect(410);
    expect(await owner.listRecords('request')).toEqual([]);
  });

  it('keeps the link when the form is turned off and on', async () => {
    const { owner, formPath } = await createActiveForm();

    await setFormActive(owner, false);

    expect(await setFormActive(owner, true)).toBe(formPath);
  });

  it('serves only the new link after a replacement', async () => {
    const { owner, formPath } = await createActiveForm();

    const { body } = await owner.http.post('/request-form/link').expect(201);

    await getPage(formPath).expect(410);
    await getPage(new URL(body.url).pathname).expect(200);
  });
});

describe('request form page', () => {
  it("shows the organisation's name as text", async () => {
    const { formPath } = await createActiveForm({ name: 'Sound & <Light>' });

    const { text } = await getPage(formPath).expect(200);

    expect(text).toContain('Sound &amp; &lt;Light&gt;');
    expect(text).not.toContain('<Light>');
  });

  it.each(['a'.repeat(32), '%00'])('answers 410 for the unknown token %s', async (token) => {
    await getPage(`/request/${token}`).expect(410);
  });

  it('saves a submission as a new request', async () => {
    const { owner, formPath } = await createActiveForm();
    const details = { wishedDate: '2099-06-12', eventType: 'Wedding' };

    await submitForm(formPath, { ...CONTACT, ...details, phone: '', message: 'Été\r\n80 guests' })
      .expect(303)
      .expect('Location', `${formPath}/sent`);

    expect(await owner.listRecords('request')).toMatchObject([
      { ...CONTACT, ...details, phone: null, message: 'Été\n80 guests', status: 'new' },
    ]);
  });

  it('writes an Activity entry without an actor', async () => {
    const { owner, formPath } = await createActiveForm();

    await submitForm(formPath, CONTACT);

    expect(
      await server.database.select().from(activities).where(eq(activities.orgId, owner.orgId)),
    ).toMatchObject([{ action: 'create', entityLabel: 'Nora Blanc', actorId: null }]);
  });

  it('ignores fields that the form does not have', async () => {
    const { owner, formPath } = await createActiveForm();

    await submitForm(formPath, { ...CONTACT, status: 'converted' });

    expect(await owner.listRecords('request')).toMatchObject([{ status: 'new' }]);
  });

  it('saves a double click once', async () => {
    const { owner, formPath } = await createActiveForm();

    await Promise.all([submitForm(formPath, CONTACT), submitForm(formPath, CONTACT)]);

    expect(await owner.listRecords('request')).toHaveLength(1);
  });

  it('saves a second request from the same person for another date', async () => {
    const { owner, formPath } = await createActiveForm();

    await submitForm(formPath, { ...CONTACT, wishedDate: '2099-06-12' });
    await submitForm(formPath, { ...CONTACT, wishedDate: '2099-06-19' });

    expect(await owner.listRecords('request')).toHaveLength(2);
  });
});

describe('request form errors', () => {
  let formPath;

  beforeAll(async () => {
    ({ formPath } = await createActiveForm());
  });

  it.each([
    [{ contactName: ' ' }, 'Enter your name.'],
    [{ email: '' }, 'Enter an e-mail address or a phone number'],
    [{ email: 'nora@example' }, 'Enter an address like name@example.com.'],
    [{ phone: '06 39' }, 'Enter your full phone number.'],
    [{ wishedDate: '2099-02-30' }, 'Enter a date that exists.'],
    [{ wishedDate: '2020-06-12' }, 'That date has passed.'],
  ])('explains the refusal of %o', async (fields, expectedMessage) => {
    const { text } = await submitForm(formPath, { ...CONTACT, ...fields }).expect(400);

    expect(text).toContain(expectedMessage);
  });

  it('refuses a message above 5,000 characters', async () => {
    const message = '音'.repeat(5_001);

    const { text } = await submitForm(formPath, { ...CONTACT, message }).expect(400);

    expect(text).toContain('Use 5,000 characters or fewer.');
  });

  it('keeps the input, as text, after a validation error', async () => {
    const { text } = await submitForm(formPath, { contactName: '"Nora"', message: '</textarea>' });

    expect(text).toContain('value="&quot;Nora&quot;"');
    expect(text).toContain('>&lt;/textarea&gt;</textarea>');
  });

  it('keeps the input when the rate limit refuses the 31st submission', async () => {
    await submitForm(formPath, CONTACT);
    await server.database.update(rateLimits).set({ hitCount: 30 });

    const { text } = await submitForm(formPath, CONTACT).expect(429);

    expect(text).toContain('Try again in a minute.');
    expect(text).toContain('value="Nora Blanc"');
  });
});
