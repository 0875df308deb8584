import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import type {Plugin} from 'vite';

const require = createRequire(import.meta.url);

/** Imports an SVG file as a component, as react-native-svg-transformer does for Metro. */
export const svgComponents = (): Plugin => ({
  name: 'svg-components',
  enforce: 'pre',
  load: {
    filter: {id: /\/src\/assets\/.*\.svg$/},
    handler: async file => `
      import {createElement} from 'react';
      import {SvgXml} from 'react-native-svg';
      const xml = ${JSON.stringify(await readFile(file, 'utf8'))};
      export default props => createElement(SvgXml, {xml, ...props});`,
  },
});

/** Without this Babel plugin nothing fails, and nothing moves. It is slow, so it sees only files that need it. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\/(app\/src|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\/.*\.[jt]sx?$/,
      code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/,
    },
    async handler(source, filename) {
      const {code} = await require('@babel/core').transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            require.resolve('react-native-worklets/plugin'),
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code, map: null};
    },
  },
});
