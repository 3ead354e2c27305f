/** Writes the static web app to dist/. */
const { run } = require('./run');

run('npx expo export --platform web --output-dir dist', { STATIC_WEB_BUILD: '1' });
