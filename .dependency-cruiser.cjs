const LAYERS = ['app', 'screens', 'features', 'entities', 'shared'];

const rules = [
  {
    name: 'no-circular',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'no-dev-code-in-release',
    from: { path: '^(mobile|server|contracts)/' },
    to: { path: '^(dev|test|benchmarks)/' },
  },
  {
    name: 'share-only-contracts',
    from: { path: '^(mobile|server|contracts)/' },
    to: { path: '^(mobile|server)/', pathNot: '^$1/' },
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    name: `${layer}-imports-lower-layers-only`,
    from: { path: `^mobile/src/${layer}/` },
    to: { path: `^mobile/src/(${LAYERS.slice(0, index + 1).join('|')})/` },
  })),
  {
    name: 'no-sibling-slices',
    from: { path: '^mobile/src/(screens|features|entities)/([^/]+)/' },
    to: { path: '^mobile/src/$1/', pathNot: '^mobile/src/$1/$2/' },
  },
  {
    name: 'slice-through-index',
    from: { path: '^(mobile/src/[^/]+/[^/]+)' },
    to: {
      path: '^mobile/src/(screens|features|entities|shared)/',
      pathNot: ['^$1/', '^mobile/src/[^/]+/[^/]+/index\\.ts$'],
    },
  },
  {
    name: 'module-through-index',
    from: { path: '^(server/src/modules/[^/]+)/' },
    to: { path: '^server/src/modules/', pathNot: ['^$1/', '/index\\.ts$'] },
  },
  {
    name: 'no-adapters-in-modules',
    from: { path: '^server/src/modules/' },
    to: { path: '^server/src/adapters/' },
  },
  {
    name: 'no-repositories-in-routes',
    from: { path: '^server/.*\\.routes\\.ts$' },
    to: { path: '\\.repository\\.ts$' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.(test|stories)\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
