import type { ContactDetails, PhoneContacts } from '@/services/device/phone-contacts';

const CONTACT_COUNT_BEFORE_FAULT = 3;

export class FakePhoneContacts implements PhoneContacts {
  /** The contacts in the "Cuebook" group, by id. */
  readonly group = new Map<string, ContactDetails>();
  /** The user's answer to the prompt, and afterwards the state in the system settings. */
  isPermitted = true;
  /** What `createContact` does once the group holds `CONTACT_COUNT_BEFORE_FAULT` contacts. */
  fault: 'hangs' | 'fails' | undefined;

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async listContactIds(): Promise<string[]> {
    return [...this.group.keys()];
  }

  async readContact(contactId: string): Promise<ContactDetails> {
    const details = this.group.get(contactId);
    if (!details) throw new Error(`contactId ${contactId} does not exist`);
    return details;
  }

  async createContact(details: ContactDetails): Promise<string> {
    if (this.group.size >= CONTACT_COUNT_BEFORE_FAULT) {
      if (this.fault === 'hangs') return new Promise(() => undefined);
      if (this.fault === 'fails') throw new Error(`Cannot create the contact ${details.name}`);
    }
    const contactId = crypto.randomUUID();
    this.group.set(contactId, details);
    return contactId;
  }

  async updateContact(contactId: string, details: ContactDetails): Promise<void> {
    await this.readContact(contactId);
    this.group.set(contactId, details);
  }

  async deleteContact(contactId: string): Promise<void> {
    this.group.delete(contactId);
  }
}
