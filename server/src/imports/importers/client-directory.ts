import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ClientValues } from '../../clients/clients.schemas.js';
import { clients } from '../../clients/clients.table.js';
import { createTextKey } from '../cells/cell.js';
import type { ClientUpdate } from '../imports.schemas.js';
import type { ImportContext } from './importer.js';

/** The last digits identify a number whether it is written nationally or internationally. */
const PHONE_KEY_DIGIT_COUNT = 9;
/** Keeps the import linear when a wrongly mapped column gives every row the same name. */
const MAX_COMPARED_NAMESAKE_COUNT = 50;
const DETAIL_FIELDS = ['company', 'phone', 'email', 'notes'] as const;

export interface DirectoryEntry {
  id: string;
  values: ClientValues;
  contactKeys: string[];
  /** Undefined for a client that this import creates. */
  update?: ClientUpdate;
}

/** Returns the e-mail, phone and company keys: the most distinctive first, and empty if unknown. */
function createContactKeys({ email, phone, company }: ClientValues): string[] {
  const phoneKey = (phone ?? '').replace(/\D/g, '').slice(-PHONE_KEY_DIGIT_COUNT);
  return [createTextKey(email), phoneKey, createTextKey(company)];
}

function createDetailsKey(values: ClientValues): string {
  return createTextKey(values.name, ...createContactKeys(values));
}

/** Namesakes differ only if both have contact details of one kind and share no e-mail or phone. */
function isSamePerson(leftKeys: string[], rightKeys: string[]): boolean {
  const [email, phone, company] = leftKeys.map((key, index) =>
    key && rightKeys[index] ? key === rightKeys[index] : undefined,
  );
  if (email || phone) return true;
  return email ?? phone ?? company ?? true;
}

/** The organisation's clients, indexed by name, with the changes that an import makes to them. */
export class ClientDirectory {
  private readonly entriesByName = new Map<string, DirectoryEntry[]>();
  private readonly entriesByDetails = new Map<string, DirectoryEntry>();

  static async load({ database, orgId }: ImportContext): Promise<ClientDirectory> {
    const directory = new ClientDirectory();
    const storedClients = await database.select().from(clients).where(eq(clients.orgId, orgId));
    for (const client of storedClients) {
      directory.addClient(client, client.id).update = { entityId: client.id, values: {} };
    }
    return directory;
  }

  addClient(values: ClientValues, id: string = randomUUID()): DirectoryEntry {
    const entry = { id, values, contactKeys: createContactKeys(values) };
    const nameKey = createTextKey(values.name);
    const namesakes = this.entriesByName.get(nameKey);
    if (namesakes) namesakes.push(entry);
    else this.entriesByName.set(nameKey, [entry]);
    this.entriesByDetails.set(createDetailsKey(values), entry);
    return entry;
  }

  /** Returns a client with the same details if there is one, or else every compatible namesake. */
  findMatches(values: ClientValues): DirectoryEntry[] {
    const exactMatch = this.entriesByDetails.get(createDetailsKey(values));
    if (exactMatch) return [exactMatch];
    const contactKeys = createContactKeys(values);
    return (this.entriesByName.get(createTextKey(values.name)) ?? [])
      .slice(0, MAX_COMPARED_NAMESAKE_COUNT)
      .filter((entry) => isSamePerson(entry.contactKeys, contactKeys));
  }

  /** Copies the details that the client lacks. A filled field is never overwritten. */
  fillMissingDetails(entry: DirectoryEntry, values: ClientValues): void {
    for (const field of DETAIL_FIELDS) {
      const value = values[field];
      if (!value || entry.values[field]) continue;
      entry.values[field] = value;
      if (entry.update) entry.update.values[field] = value;
    }
    entry.contactKeys = createContactKeys(entry.values);
    this.entriesByDetails.set(createDetailsKey(entry.values), entry);
  }

  listUpdates(): ClientUpdate[] {
    return [...this.entriesByName.values()]
      .flatMap((entries) => entries.flatMap((entry) => entry.update ?? []))
      .filter((update) => Object.keys(update.values).length > 0);
  }
}
