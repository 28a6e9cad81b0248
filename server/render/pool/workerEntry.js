// Imported before the TypeScript loader is registered, which would otherwise hold a copy of its 4 MB source in every thread.
import 'h5wasm';
import {register} from 'tsx/esm/api';

// A worker thread does not inherit the main thread's TypeScript loader.
register();
export default (await import('@skyperch/server/render/pool/worker')).default;
