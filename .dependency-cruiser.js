const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** Each layer of src may import only those listed after it. */
const LAYERS = [
  'shell',
  'features',
  'parts',
  'context',
  'premium|reminder',
  'records|bank|ui|strings',
  'services',
  'domain',
];

module.exports = {
  forbidden: [
    forbid(
      'no-stand-in-ships',
      { path: '^(index\\.ts|src|platform|modules)' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid('src-is-handed-its-services', { path: '^src/' }, { path: '^(platform|modules)/' }),
    forbid(
      'features-stand-alone',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'ui-knows-no-records',
      { path: '^src/ui/' },
      { path: '^src/(records|bank|strings|services)/' },
    ),
    forbid(
      'rules-need-no-react',
      { path: '^(src/(domain|bank)/|bench/coach\\.ts)' },
      { path: '^node_modules/(react|expo|tinybase)' },
    ),
    forbid('no-cycles', {}, { circular: true }),
    ...LAYERS.slice(1).map((layer, above) =>
      forbid(
        'imports-point-one-way',
        { path: `^src/(${layer})/` },
        { path: `^src/(${LAYERS.slice(0, above + 1).join('|')})/` },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev|bench|bench/empty-app)/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
