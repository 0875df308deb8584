import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {svgComponents, worklets} from './plugins.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: here('.'),
  logLevel: 'warn',
  plugins: [svgComponents(), worklets()],
  define: {
    global: 'globalThis',
    __DEV__: 'false',
    'process.env': JSON.stringify({NODE_ENV: 'production'}),
  },
  resolve: {
    extensions: [
      ...EXTENSIONS.map(end => `.web${end}`),
      ...EXTENSIONS,
      '.json',
    ],
    alias: {
      'react-native': 'react-native-web',
      'react-native-linear-gradient': here('shims/LinearGradient.tsx'),
      '@d11/react-native-fast-image': here('shims/FastImage.ts'),
      'react-content-loader/native': here('shims/ContentLoader.ts'),
    },
  },
  build: {
    outDir: here('../../dist/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      input: [here('index.html'), here('phone.html')],
      // React Native libraries ship JSX in .js files.
      moduleTypes: {'.js': 'jsx'},
      checks: {pluginTimings: false, moduleLevelDirective: false},
    },
  },
});
