import {workerData} from 'node:worker_threads';

export default (await import(workerData.bundleUrl)).default;
