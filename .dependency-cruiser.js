const MOBILE = '^apps/mobile/src';
const SERVER = '^apps/server/src';

/** Returns the rules that forbid each of `layers` to import a layer listed before it. */
function buildLayerRules(rootPattern, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: 'no-upward-import',
    from: { path: `${rootPattern}/${layer}/` },
    to: { path: `${rootPattern}/(${layers.slice(0, index + 1).join('|')})/` },
  }));
}

const rules = [
  ...buildLayerRules('^packages', ['protocol', 'domain']),
  ...buildLayerRules(MOBILE, [
    'app',
    'shell',
    'screens',
    'hooks',
    'stores',
    'sync',
    'database',
    'services',
  ]),
  ...buildLayerRules(MOBILE, [
    '(app|shell|screens|stores|sync|database)',
    'components',
    '(theme|i18n)',
  ]),
  ...buildLayerRules(SERVER, ['routes', 'commands', 'database', 'services']),
  {
    name: 'no-app-in-package',
    from: { path: '^packages/' },
    to: { path: '^apps/' },
  },
  {
    name: 'no-import-between-apps',
    from: { path: '^apps/([^/]+)/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'no-user-interface-in-node-code',
    comment: 'The sync tests and the benchmarks run these directories in Node.',
    from: { path: `${MOBILE}/(stores|sync|database|adapters/http)/` },
    to: { path: ['node_modules/@?(react|expo)', `${MOBILE}/(components|theme|i18n)/`] },
  },
  {
    name: 'no-adapter-outside-entry-point',
    from: { path: '^apps/[^/]+/src/', pathNot: '/src/(adapters/|main\\.tsx?$)' },
    to: { path: '^apps/[^/]+/src/adapters/' },
  },
  {
    name: 'no-dev-or-test-in-source',
    from: { path: '/src/' },
    to: { path: ['^(apps|packages)/[^/]+/(dev|test)/', '^(test|bench)/'] },
  },
  {
    name: 'no-test-in-dev',
    from: { path: '^apps/[^/]+/dev/' },
    to: { path: ['^(apps|packages)/[^/]+/test/', '^(test|bench)/'] },
  },
  {
    name: 'no-runtime-cycle',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/.*/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
