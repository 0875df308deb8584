const ESM_ONLY = [
  'jose',
  'p-limit',
  'yocto-queue',
  'thumbhash',
  'uuid',
  'cookie',
  'immer',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>'],
      modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/bench'],
      testMatch: [
        '<rootDir>/{domain,server,simulation,scripts,app/checks}/**/*.test.ts',
      ],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...(process.env.TEST_DATABASE_URL ? [] : ['\\.pg\\.test\\.ts$']),
      ],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            babelrc: false,
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY.join('|')})/)`],
    },
    '<rootDir>/app',
  ],
};
