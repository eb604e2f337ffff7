import buildDevServer from '../../dev/testing/buildDevServer';

const configFile = 'dev/preview/vite.config.mts';

/** Builds the dev server and the preview, and serves the preview at `PREVIEW_URL`. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  buildDevServer();

  const { build, preview } = await import('vite');
  await build({ configFile, logLevel: 'error' });
  const server = await preview({
    configFile,
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return () => server.close();
}
