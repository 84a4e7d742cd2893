import { setImmediate } from 'node:timers/promises';

const BATCH_ROW_COUNT = 100;

/** Returns to the event loop after each batch, so that a large import blocks no other request. */
export async function* iterateInBatches<Row>(rows: Row[]): AsyncGenerator<Row> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    yield* rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    await setImmediate();
  }
}
