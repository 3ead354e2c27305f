/** Writes the list that Settings shows under Licences. Run it when the production packages change. */
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { ROOT } = require('../run');
const { collectLicences } = require('./collect');

writeFileSync(path.join(ROOT, 'data/licences.json'), `${JSON.stringify(collectLicences(), null, 1)}\n`);
