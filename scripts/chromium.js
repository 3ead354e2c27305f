/** Finds an installed Chromium or Chrome. Run as a script, it installs one where there is none. */
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { run, succeeds } = require('./run');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  return [process.env.CHROME_PATH, ...onPath, ...APPLICATIONS, chromium.executablePath()].find(
    (file) => file && existsSync(file),
  );
}

function installFromDebian() {
  if (!existsSync('/etc/os-release') || !/^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'))) return false;
  const apt = `${process.getuid() === 0 ? '' : 'sudo -n '}apt-get -qq`;
  return succeeds(`${apt} update && ${apt} install -y --no-install-recommends chromium`, {
    DEBIAN_FRONTEND: 'noninteractive',
  });
}

/** For Playwright's `launch`. */
const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
});

if (require.main === module && !findChromium() && !installFromDebian()) run('npx playwright install chromium');

module.exports = { launchOptions };
