import {fileURLToPath} from 'node:url';
import tailwind from 'tailwindcss';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../node_modules/.vite'),
  logLevel: 'error',
  plugins: [rnw({jsxImportSource: 'nativewind'})],
  css: {postcss: {plugins: [tailwind(resolvePath('../../tailwind.config.cjs'))]}},
  resolve: {tsconfigPaths: true},
  build: {
    outDir: resolvePath('../../build/web'),
    emptyOutDir: true,
    rolldownOptions: {input: [resolvePath('index.html'), resolvePath('app.html')]},
  },
});
