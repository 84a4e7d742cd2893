export interface ContactDetails {
  name: string;
  company: string | null;
  phone: string | null;
  email: string | null;
}

/** The contacts in the phone's "Cuebook" group. */
export interface PhoneContacts {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can. Resolves with whether full access is granted. */
  requestPermission(): Promise<boolean>;
  listContactIds(): Promise<string[]>;
  readContact(contactId: string): Promise<ContactDetails>;
  /** Creates the contact in the group, and the group if needed. Resolves with the contact's id. */
  createContact(details: ContactDetails): Promise<string>;
  updateContact(contactId: string, details: ContactDetails): Promise<void>;
  deleteContact(contactId: string): Promise<void>;
}
