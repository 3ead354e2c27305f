/** Writes the static web app to dist/, with its service worker and a compressed copy of each large file. */
const { copyFile, readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');
const { generateSW } = require('workbox-build');

const { ROOT, run } = require('./run');

const DIST = path.join(ROOT, 'dist');
const COMPRESSIBLE = /\.(js|ttf|wasm|pfb|ico)$/;
/** The two higher levels take ten times as long. */
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(DIST, 'sw.js'),
    globDirectory: DIST,
    globPatterns: ['**/*'],
    // The default would leave out the fonts and decoders, which are under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    // These have their content's hash in their names, so the first visit's downloads are used again.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    ignoreURLParametersMatching: [/./],
    // The first visit needs no reload to work offline.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(name) {
  const file = path.join(DIST, name);
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

async function build() {
  run('npx expo export --platform web --output-dir dist', { STATIC_WEB_BUILD: '1' });
  for (const icon of ['icon.png', 'splash.png']) await copyFile(path.join(ROOT, 'assets', icon), path.join(DIST, icon));
  await writeServiceWorker();
  const names = await readdir(DIST, { recursive: true });
  await Promise.all(names.filter((name) => COMPRESSIBLE.test(name)).map(compress));
}

build();
