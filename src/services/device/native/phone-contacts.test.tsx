import { requireOptionalNativeModule } from 'expo';
import { Contact, Group, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { createNativePhoneContacts } from './phone-contacts';

const mockDelete = jest.fn();
const mockGetDetails = jest.fn(async (id) => ({ id }));
const mockPatch = jest.fn();

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-contacts', () => ({
  Contact: Object.assign(
    jest.fn((id) => ({
      delete: () => mockDelete(id),
      getDetails: () => mockGetDetails(id),
      patch: (record) => mockPatch(id, record),
    })),
    { create: jest.fn() },
  ),
  ContactField: {},
  Group: { getAll: jest.fn(), create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const DETAILS = { name: 'Léa Martin', company: null, phone: '06 39 98 12 34', email: null };
const RECORD = {
  givenName: 'Léa',
  familyName: 'Martin',
  company: '',
  phones: [{ label: 'mobile', number: '06 39 98 12 34' }],
  emails: [],
};

const androidModule = {
  createEmptyContact: jest.fn(async () => '7'),
  listContactIds: jest.fn(async () => ['7']),
};
const iosGroup = {
  getName: async () => 'Cuebook',
  addContact: jest.fn(),
  getContacts: async () => [{ id: '7' }],
};
const iosContact = { id: '7', delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  requireOptionalNativeModule.mockReturnValue(androidModule);
  Group.getAll.mockResolvedValue([{ getName: async () => 'Family' }, iosGroup]);
  Group.create.mockResolvedValue(iosGroup);
  Contact.create.mockResolvedValue(iosContact);
});

it("lists the group's contacts", async () => {
  expect(await createNativePhoneContacts().listContactIds()).toEqual(['7']);
});

it('replaces the numbers and addresses of a contact', async () => {
  await createNativePhoneContacts().updateContact('7', DETAILS);

  expect(mockPatch).toHaveBeenCalledWith('7', RECORD);
});

it('deletes a contact', async () => {
  await createNativePhoneContacts().deleteContact('7');

  expect(mockDelete).toHaveBeenCalledWith('7');
});

it('does not update a contact that is linked with a personal one', async () => {
  mockGetDetails.mockResolvedValueOnce({ id: 'unified-id' });

  await createNativePhoneContacts().updateContact('7', DETAILS);

  expect(mockPatch).not.toHaveBeenCalled();
});

it('refuses to delete a contact that is linked with a personal one', async () => {
  mockGetDetails.mockResolvedValueOnce({ id: 'unified-id' });

  await expect(createNativePhoneContacts().deleteContact('7')).rejects.toThrow('is linked');

  expect(mockDelete).not.toHaveBeenCalled();
});

it('treats limited access as a refusal', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });

  expect(await createNativePhoneContacts().requestPermission()).toBe(false);
});

if (Platform.OS === 'ios') {
  it('adds a new contact to the existing group', async () => {
    await createNativePhoneContacts().createContact(DETAILS);

    expect(Contact.create).toHaveBeenCalledWith(RECORD);
    expect(iosGroup.addContact).toHaveBeenCalledWith(iosContact);
    expect(Group.create).not.toHaveBeenCalled();
  });

  it('creates the group for the first contact', async () => {
    Group.getAll.mockResolvedValue([]);

    await createNativePhoneContacts().createContact(DETAILS);

    expect(Group.create).toHaveBeenCalledWith('Cuebook');
  });

  it('deletes a new contact that the group refuses', async () => {
    iosGroup.addContact.mockRejectedValueOnce(new Error('Save failed'));

    await expect(createNativePhoneContacts().createContact(DETAILS)).rejects.toThrow('Save failed');

    expect(iosContact.delete).toHaveBeenCalled();
  });
} else {
  it('fills the contact that the local module creates in the group', async () => {
    await createNativePhoneContacts().createContact(DETAILS);

    expect(androidModule.createEmptyContact).toHaveBeenCalledWith('Cuebook');
    expect(mockPatch).toHaveBeenCalledWith('7', RECORD);
  });

  it('deletes the empty contact when it cannot be filled', async () => {
    mockPatch.mockRejectedValueOnce(new Error('Save failed'));

    await expect(createNativePhoneContacts().createContact(DETAILS)).rejects.toThrow('Save failed');

    expect(mockDelete).toHaveBeenCalledWith('7');
  });

  it('is unavailable without the local module', () => {
    requireOptionalNativeModule.mockReturnValue(null);

    expect(createNativePhoneContacts()).toBeUndefined();
  });
}
