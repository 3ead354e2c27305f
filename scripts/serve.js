/** Serves dist/ on this machine. */
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const { ROOT } = require('./run');

const DEFAULT_PORT = 8081;

/** Port 0 takes any free one. Resolves to `{ url, close }`. */
function serveDist({ port = 0, host = '127.0.0.1', folder = path.join(ROOT, 'dist') } = {}) {
  // `dev` reads the folder on each request, so a new build is served at once.
  const server = http.createServer(sirv(folder, { dev: true, etag: true, brotli: true, gzip: true }));
  const close = () => void server.close().closeAllConnections();
  return new Promise((resolve, reject) => {
    server.once('error', reject);
    server.listen(port, host, () => resolve({ url: `http://localhost:${server.address().port}/`, close }));
  });
}

if (require.main === module) {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  serveDist({ port, host: process.env.HOST }).then(
    ({ url }) => console.log(`\nThe app is at ${url}`),
    (error) => {
      console.error(error.code === 'EADDRINUSE' ? `Port ${port} is taken. Set PORT to another.` : error.message);
      process.exit(1);
    },
  );
}

module.exports = { serveDist };
