const SOURCE = '^apps/mobile/src';
const TEST_FILES = '/__tests__/';

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'hooks',
  'application',
  'stores|data|platform',
  'domain',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: 'no-import-from-higher-layer',
  from: { path: `${SOURCE}/(${layer})/`, pathNot: TEST_FILES },
  to: { path: `${SOURCE}/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  {
    name: 'no-runtime-import-between-stores-data-and-platform',
    from: { path: `${SOURCE}/(stores|data|platform)/`, pathNot: TEST_FILES },
    to: {
      path: `${SOURCE}/(stores|data|platform)/`,
      pathNot: `${SOURCE}/$1/`,
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'domain-is-pure',
    from: { path: `${SOURCE}/domain/`, pathNot: TEST_FILES },
    to: { pathNot: [`${SOURCE}/domain/`, 'node_modules/(date-fns|zod|papaparse|@types)/'] },
  },
  { name: 'ui-is-independent-of-the-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
  {
    name: 'no-dev-code-in-the-release',
    from: { path: '^(apps|packages)/', pathNot: TEST_FILES },
    to: { path: ['^(dev|e2e|benchmarks)/', TEST_FILES] },
  },
  {
    name: 'no-circular-import',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  { name: 'no-unresolved-import', from: {}, to: { couldNotResolve: true } },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'types', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
