import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// Libraries bring their own `.web` files; the app has none.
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
// Several React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig({
  plugins: [react()],
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {reportCompressedSize: false, rolldownOptions: {moduleTypes}},
});
