/** Jest takes this in place of the native module. */
module.exports = require('../__tests__/support/fileSystem');
