/** Gathers the licences of what the app ships: the production packages, and the fonts and decoders inside them. */
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { packages } = require('../../package-lock.json');
const { ROOT } = require('../run');

/** Production packages depend on these, but they run only while the app is built or debugged. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime)|babel-|metro-(?!runtime)|hermes-compiler|@napi-rs\/|@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro(-config)?$|plist|schema-utils)|@react-native\/(codegen|community-cli|gradle)|expo-(build-properties|modules-autolinking)|react-devtools|(commander|tinyglobby|ws|xml2js|yargs)$)/;
const LICENCE_FILE = /^(licen[cs]e|copying|notice)([.-]|$)/i;

const read = (...parts) =>
  readFileSync(path.join(ROOT, ...parts), 'utf8')
    .replace(/\r\n/g, '\n')
    .trim();
const installed = (...files) => files.map((file) => read('node_modules', file)).join('\n\n');

/** Where Node finds `name` from the package in `from`. */
function folderOf(name, from) {
  const folder = path.posix.join(from, 'node_modules', name);
  return packages[folder] || !from ? folder : folderOf(name, from.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''));
}

function shippedFolders(from = '', found = new Set()) {
  for (const name of Object.keys(packages[from].dependencies ?? {})) {
    const folder = folderOf(name, from);
    if (!BUILD_TOOLS.test(name) && !found.has(folder)) shippedFolders(folder, found.add(folder));
  }
  return found;
}

function packageEntry(folder) {
  const { name, version, license, author, homepage, repository } = JSON.parse(read(folder, 'package.json'));
  const files = readdirSync(path.join(ROOT, folder)).filter((file) => LICENCE_FILE.test(file));
  const source = homepage ?? repository?.url ?? repository ?? `the npm package ${name}`;
  const by = author ? ` by ${author.name ?? author}` : '';
  const text = files.map((file) => read(folder, file)).join('\n\n');
  const licence = license?.type ?? license ?? 'See the text';
  return { name, version, licence, text: text || `Published${by} under the ${licence} licence. See ${source}` };
}

function heicDecoder() {
  const { version } = packages['node_modules/heic-to'];
  const [, libheif] = /using \[libheif ([\d.]+)\]/.exec(installed('heic-to/README.md'));
  const [, libde265] = /LIBDE265_VERSION=([\d.]+)/.exec(installed('heic-to/README.md'));
  const notice = [
    `In a browser, this app reads HEIC photos with heic-to ${version}, which contains libheif ${libheif} and libde265 ${libde265} (copyright Dirk Farin and struktur AG). They are used unchanged, and are covered by the GNU Lesser General Public License, version 3. It and the GNU General Public License follow. The iOS and Android apps do not contain them.`,
    'Their source code is at https://github.com/hoppergee/heic-to, https://github.com/strukturag/libheif and https://github.com/strukturag/libde265.',
    'You may replace them with a version of your own, and reverse engineer the app to debug that. They are a file of their own, _expo/static/js/web/heic-to-….js, which the app loads when it first meets a HEIC photo. With the app’s source, install your version as the package heic-to and run "npm run build".',
  ];
  const text = [...notice, installed('heic-to/LICENSE'), read('scripts/licences/GPL-3.0.txt')].join('\n\n');
  return { name: 'HEIC decoder', version: libheif, licence: 'LGPL-3.0', text };
}

/** These are inside packages, under licences of their own. */
function bundledEntries() {
  const inPdfJs = (...files) => installed(...files.map((file) => `pdfjs-dist/${file}`));
  const mitTerms = installed('react/LICENSE').replace(/^[^]*?(?=Permission is hereby)/, '');
  return [
    heicDecoder(),
    { name: 'Inter typeface', licence: 'OFL-1.1', text: installed('@expo-google-fonts/inter/LICENSE_FONT') },
    { name: 'Ionicons', licence: 'MIT', text: `Copyright (c) 2015-present Ionic (http://ionic.io/)\n\n${mitTerms}` },
    { name: 'JBIG2 decoder', licence: 'BSD-3-Clause', text: inPdfJs('wasm/LICENSE_JBIG2', 'wasm/LICENSE_PDFJS_JBIG2') },
    {
      name: 'OpenJPEG decoder',
      licence: 'BSD-2-Clause',
      text: inPdfJs('wasm/LICENSE_OPENJPEG', 'wasm/LICENSE_PDFJS_OPENJPEG'),
    },
    { name: 'Foxit symbol fonts', licence: 'BSD-3-Clause', text: inPdfJs('standard_fonts/LICENSE_FOXIT') },
    { name: 'Adobe character maps', licence: 'BSD-3-Clause', text: inPdfJs('cmaps/LICENSE') },
  ];
}

/** `{ entries, texts }`, where each entry's `text` is an index into `texts`, since many share one. */
function collectLicences() {
  const byVersion = new Map(
    [...shippedFolders()].map(packageEntry).map((entry) => [`${entry.name} ${entry.version}`, entry]),
  );
  const all = [...bundledEntries(), ...[...byVersion.keys()].sort().map((key) => byVersion.get(key))];
  const texts = [...new Set(all.map(({ text }) => text))];
  return { entries: all.map((entry) => ({ ...entry, text: texts.indexOf(entry.text) })), texts };
}

module.exports = { collectLicences };
