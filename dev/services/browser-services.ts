import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValuePair, KeyValueStore } from '@/services/device/key-value-store';
import type { Network } from '@/services/device/network';
import type { PdfExporter } from '@/services/device/pdf-exporter';
import type { SecureStore } from '@/services/device/secure-store';

/** IndexedDB, because localStorage holds only about 5 MB. */
export const browserKeyValueStore: KeyValueStore = {
  listKeys: () => keys<string>(),
  async read(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return requestedKeys.flatMap((key, index): KeyValuePair[] => {
      const value = values[index];
      return value === undefined ? [] : [[key, value]];
    });
  },
  write: (pairs) => setMany(pairs),
  remove: (removedKeys) => delMany(removedKeys),
};

export const browserSecureStore: SecureStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

export const browserNetwork: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** Opens the document in a new tab, which the browser can print to a PDF. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf({ html }) {
    open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
