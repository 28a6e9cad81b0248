// Usage: printBundle.ts ENTRY_PATH. Prints the TypeScript module at ENTRY_PATH and its workspace imports as one JavaScript module.
// esbuild is unsuitable: it turns top-level `const` into `var`, which V8 does not constant-fold into the pixel loops.
import {pathToFileURL} from 'node:url';
import {build, type Plugin} from 'rolldown';

const PACKAGE_SPECIFIER = /^(?!@skyperch\/|node:)[@a-z]/;

/** The bundle runs from a data: URL, which has no base to resolve against, so package imports and `import.meta.url` become absolute URLs. */
const absoluteUrlsPlugin: Plugin = {
  name: 'absolute-urls',
  async resolveId(specifier, importer) {
    const resolved = PACKAGE_SPECIFIER.test(specifier) && (await this.resolve(specifier, importer));
    return resolved ? {id: pathToFileURL(resolved.id).href, external: true} : null;
  },
  transform: (source, path) => source.replaceAll('import.meta.url', () => JSON.stringify(pathToFileURL(path))),
};

const {output} = await build({
  input: process.argv[2],
  platform: 'node',
  plugins: [absoluteUrlsPlugin],
  write: false,
});
process.stdout.write(output[0].code);
