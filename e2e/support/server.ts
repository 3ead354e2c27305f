/** Serves dist/ for the length of a run, on PORT or a free port. The workers read APP_URL. */
import { serveDist } from '../../scripts/serve';

export default async function startServer() {
  const { url, close } = await serveDist({ port: Number(process.env.PORT ?? 0) });
  process.env.APP_URL = url;
  return close;
}
