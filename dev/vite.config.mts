import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const projectRoot = path.resolve(import.meta.dirname, '..');

// Libraries ship browser implementations as `.web.*` files, and JSX in `.js` files.
const baseExtensions = ['.tsx', '.ts', '.jsx', '.mjs', '.js'];
const extensions = [...baseExtensions.map(name => `.web${name}`), ...baseExtensions, '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Without the worklets transform, Reanimated does not re-run the app's animated styles. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler)|["']worklet["']/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: projectRoot,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: import.meta.dirname,
    base: './',
    define,
    // `JSON.parse` reads the bundled content faster than the equivalent object literals.
    json: { stringify: true, namedExports: false },
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    build: {
      outDir: path.join(projectRoot, 'dist/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
  };
});
