/** Serves dist/ on this machine. */
const http = require('node:http');
const path = require('node:path');
const handler = require('serve-handler');

const { ROOT } = require('./run');

const DEFAULT_PORT = 8081;

/** Port 0 takes any free one. Resolves to `{ url, close }`. */
function serveDist(port = 0, host = '127.0.0.1') {
  const server = http.createServer((request, response) =>
    handler(request, response, { public: path.join(ROOT, 'dist') }),
  );
  const close = () => void server.close().closeAllConnections();
  return new Promise((resolve, reject) => {
    server.once('error', reject);
    server.listen(port, host, () => resolve({ url: `http://localhost:${server.address().port}/`, close }));
  });
}

if (require.main === module) {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  serveDist(port, process.env.HOST).then(
    ({ url }) => console.log(`\nThe app is at ${url}`),
    (error) => {
      console.error(error.code === 'EADDRINUSE' ? `Port ${port} is taken. Set PORT to another.` : error.message);
      process.exit(1);
    },
  );
}

module.exports = { serveDist };
