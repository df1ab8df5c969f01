import { startTestServer } from '../servers/test-server';
import { servePreview } from './serve-preview';

/** Gives the run one production build and one real server, and returns what takes them down. */
export default async function globalSetup(): Promise<() => Promise<void>> {
  const preview = await servePreview();
  const server = await startTestServer({ allowedOrigins: preview.origins });
  await preview.pointTo(server);
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await preview.close();
    await server.close();
  };
}
