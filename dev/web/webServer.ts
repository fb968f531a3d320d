import {getJapanDate} from '@aotoji/books/dates';
import type {AddressInfo} from 'node:net';
import {fileURLToPath} from 'node:url';
import {build, type Connect, createServer, type InlineConfig, preview} from 'vite';
import type {LocalBackend} from '../backend/startLocalBackend';
import {renderReceipt} from '../receipts/renderReceipt';
import {listSampleReceipts} from '../receipts/sampleReceipts';

const configFile = fileURLToPath(new URL('vite.config.ts', import.meta.url));

/** Serves /sample-receipts/INDEX, which the camera stand-in shows where there is no webcam. */
function createSharedConfig(backend: LocalBackend): InlineConfig {
  function addSampleReceipts({middlewares}: {middlewares: Connect.Server}) {
    middlewares.use('/sample-receipts', (request, response, next) => {
      const samples = listSampleReceipts(getJapanDate(backend.context.getNow()));
      const sample = samples[Number(request.url?.slice(1)) % samples.length];
      if (!sample) return next();
      renderReceipt(sample).then(
        photo => response.setHeader('Content-Type', 'image/jpeg').end(photo),
        next,
      );
    });
  }
  return {
    configFile,
    plugins: [
      {
        name: 'sample-receipts',
        configureServer: addSampleReceipts,
        configurePreviewServer: addSampleReceipts,
      },
    ],
  };
}

/** The backend and the local store's checkout are proxied, so they need no CORS. */
function createListenOptions(backend: LocalBackend, port: number) {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {target: backend.url, rewrite: (path: string) => path.replace('/api', '')},
      '/checkout/': backend.store.url,
    },
  };
}

export async function startDevWebServer(backend: LocalBackend, port: number) {
  const server = await createServer({
    ...createSharedConfig(backend),
    server: createListenOptions(backend, port),
  });
  return server.listen();
}

export async function buildWebApp(): Promise<void> {
  await build({configFile});
}

/** Serves the output of buildWebApp on a free port. */
export async function startBuiltWebServer(backend: LocalBackend) {
  const server = await preview({
    ...createSharedConfig(backend),
    logLevel: 'silent',
    preview: createListenOptions(backend, 0),
  });
  return {
    url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
