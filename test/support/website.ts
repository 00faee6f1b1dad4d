import { createRequire } from 'node:module';
import { createProxyServer } from '@foyer/dev-server/proxy';
import { LOOPBACK_HOST, listenOnLoopback } from './loopback';
import { NodeProcess } from './node-process';
import { assertBuildOutput, getRepositoryPath } from './repository-path';

const WEB_DIRECTORY = getRepositoryPath('apps/web/');

interface WebsiteOptions {
  /** The origin to listen at. The API's PUBLIC_URL must equal it. */
  publicUrl: string;
  apiUrl: string;
  /** The origin of the phone app's preview, if it calls the API. */
  previewUrl?: string;
}

/** Serves the web app's production build and a running API on one origin. */
export async function startWebsite(options: WebsiteOptions): Promise<{ stop(): Promise<void> }> {
  const { publicUrl, apiUrl, previewUrl } = options;
  assertBuildOutput('apps/web/.next/BUILD_ID');
  const nextCliPath = createRequire(WEB_DIRECTORY).resolve('next/dist/bin/next');
  const nextServer = new NodeProcess(
    // The default of 5 s equals the proxy's idle timeout, so the proxy could reuse a closing connection.
    [
      nextCliPath,
      'start',
      '--hostname',
      LOOPBACK_HOST,
      '--port',
      '0',
      '--keepAliveTimeout',
      '130000',
    ],
    {
      cwd: WEB_DIRECTORY,
      env: { PATH: process.env.PATH, NEXT_TELEMETRY_DISABLED: '1' },
    },
  );
  await nextServer.waitForOutput(/Ready/);
  const webUrl = await nextServer.waitForOutput(/http:\/\/[\d.:]+/);

  const allowedOrigins = previewUrl ? [previewUrl] : [];
  const proxy = createProxyServer({ apiUrl, webUrl, allowedOrigins });
  await listenOnLoopback(proxy, Number(new URL(publicUrl).port));
  return {
    stop: async (): Promise<void> => {
      proxy.close().closeAllConnections();
      await nextServer.stop('SIGKILL');
    },
  };
}
