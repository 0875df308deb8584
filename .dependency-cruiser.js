// Each layer may import those after it, never those before.
const LAYERS = ['navigation', 'screens', 'hooks', 'core', 'services', 'utils'];
const layer = (...names) => `^app/src/(${names.join('|')})/`;
const atRunTime = {dependencyTypesNot: ['type-only']};

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: {path: from},
  to,
});

module.exports = {
  forbidden: [
    forbid('no-circles', '.', {circular: true, viaOnly: atRunTime}),
    forbid('no-missing-imports', '.', {couldNotResolve: true}),
    ...LAYERS.slice(1).map((name, index) =>
      forbid(`${name}-imports-downwards`, layer(name), {
        path: layer(...LAYERS.slice(0, index + 1)),
        ...atRunTime,
      }),
    ),
    forbid('components-take-props', layer('components'), {
      path: [layer(...LAYERS.slice(0, -1)), 'node_modules/react-redux/'],
    }),
    forbid('components-are-for-screens', layer(...LAYERS.slice(2)), {
      path: layer('components'),
    }),
    forbid('app-stays-off-the-server', '^app/', {path: '^server/'}),
    forbid('app-takes-only-wire-types', '^app/', {
      path: '^domain/src/wire/',
      ...atRunTime,
    }),
    forbid('server-stays-off-the-app', '^server/', {path: '^app/'}),
    forbid('domain-is-pure', '^domain/', {
      pathNot: [
        '^domain/',
        'node_modules/(zod|moment-timezone|unicode-segmenter)/',
      ],
    }),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: ['\\.test\\.tsx?$', '/testing/']},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: [
        'react-native',
        'import',
        'require',
        'node',
        'default',
        'types',
      ],
      mainFields: ['main', 'module', 'react-native', 'types'],
      extensions: ['.ts', '.tsx', '.d.ts', '.js', '.json'],
    },
  },
};
