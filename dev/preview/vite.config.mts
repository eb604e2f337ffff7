import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../build/vite-cache'),
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: 'localhost', port: 5173 },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // The libraries' 'use client' directives mean nothing without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
