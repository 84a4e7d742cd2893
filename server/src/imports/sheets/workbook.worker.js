// JavaScript, because Node starts this file directly, also when the tests run the uncompiled source.
import { parentPort, workerData } from 'node:worker_threads';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

/**
 * The reader returns a formula error such as `#REF!` as an empty cell, which would import a fee
 * of 0. As a string cell, the error is reported with its row.
 * @param {Uint8Array} workbook
 */
function convertErrorCellsToText(workbook) {
  const entries = unzipSync(workbook);
  for (const [path, content] of Object.entries(entries)) {
    if (!path.startsWith('xl/worksheets/')) continue;
    entries[path] = strToU8(strFromU8(content).replaceAll(' t="e"', ' t="str"'));
  }
  return zipSync(entries, { level: 0 });
}

parentPort?.postMessage(await readXlsxFile(convertErrorCellsToText(workerData)));
