import { resolve } from 'node:path';
import { build, preview, type InlineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { APP_PORT, HOST } from '../emulatorEnv';
import { needFreePort } from '../prerequisites';

const aliases: Record<string, string> = require('../../aliases');

/** Runs React Native code in a browser. `root` is the folder of the page's index.html. */
export const viteConfig = (root: string, port = APP_PORT): InlineConfig => ({
  configFile: false,
  root,
  logLevel: 'error',
  cacheDir: resolve('node_modules/.cache/vite', root),
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  resolve: { alias: aliases },
  server: { host: HOST, port, strictPort: true, warmup: { clientFiles: ['main.tsx'] } },
  preview: { host: HOST, port, strictPort: true },
  build: { outDir: resolve('.dev/build', root), emptyOutDir: true, reportCompressedSize: false },
});

/** Serves a production build of the page. */
export async function serveBuild(root: string, port = APP_PORT) {
  await needFreePort(port, 'the app');
  await build(viteConfig(root, port));
  const server = await preview(viteConfig(root, port));
  return { url: `http://${HOST}:${port}`, stop: () => server.close() };
}
