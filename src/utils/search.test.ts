import { createSearchText, filterByQuery } from './search';

const NAMES = ['Léa Martin', 'Søren O’Neill', 'Tom Fischer'];

describe('filterByQuery', () => {
  it.each([
    ['lea', ['Léa Martin']],
    ['  MARTIN   lé', ['Léa Martin']],
    ["soren o'neill", ['Søren O’Neill']],
    ['.*', []],
    ['', NAMES],
  ])('filters by "%s"', (query, expected) => {
    expect(filterByQuery(NAMES, query, (name) => createSearchText([name]))).toEqual(expected);
  });
});
