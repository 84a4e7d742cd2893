// JavaScript, because Node starts this file directly, also when the tests run the uncompiled source.
import { parentPort, workerData } from 'node:worker_threads';
import readXlsxFile from 'read-excel-file/universal';

parentPort?.postMessage(await readXlsxFile(workerData));
