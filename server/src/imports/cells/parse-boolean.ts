import { createKeywordParser } from './cell.js';

export const parseBoolean = createKeywordParser(
  [
    [true, ['yes', 'y', 'true', '1', 'x', '✓', '✔', '✅', 'ok', 'paid', 'received']],
    [true, ['oui', 'o', 'vrai', 'payé', 'payée', 'réglé', 'réglée', 'reçu', 'versé']],
    [false, ['no', 'n', 'false', '0', 'unpaid', 'not paid', 'due', 'pending']],
    [false, ['non', 'faux', 'impayé', 'non payé', 'en attente']],
  ],
  "isn't clear. Write yes or no.",
);
