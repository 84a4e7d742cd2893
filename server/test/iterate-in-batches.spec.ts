import { iterateInBatches } from '../src/imports/importers/iterate-in-batches.js';

it('lets another callback run after 100 rows, and yields every row in order', async () => {
  const rows = Array.from({ length: 250 }, (_, index) => index);
  const visited = [];
  setImmediate(() => visited.push('callback'));

  for await (const row of iterateInBatches(rows)) visited.push(row);

  expect(visited).toEqual([...rows.slice(0, 100), 'callback', ...rows.slice(100)]);
});
