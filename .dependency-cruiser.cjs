/** Each app layer may import the ones after it, and never the ones before. */
const layers = ['Navigation', 'Screens', 'Stores', 'Services', 'Platform'];

const folders = (names) => `^src/(${names.join('|')})/`;
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule('imports-resolve', {}, { couldNotResolve: true }),
    rule('packages-are-declared', {}, { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] }),

    ...layers
      .slice(1)
      .map((layer, index) =>
        rule(
          `${layer.toLowerCase()}-import-downwards`,
          { path: folders([layer]) },
          { path: folders(layers.slice(0, index + 1)) },
        ),
      ),
    rule('only-the-entry-imports-the-app', { path: '^src/' }, { path: '^src/App\\.js$' }),
    rule(
      'components-take-props',
      { path: folders(['Components']) },
      { path: folders(['Navigation', 'Screens', 'Stores', 'Services']) },
    ),
    rule(
      'only-screens-use-components',
      { path: folders(['Stores', 'Services', 'Platform']) },
      { path: folders(['Components']) },
    ),
    rule(
      'theme-and-strings-are-leaves',
      { path: folders(['Theme', 'Strings']) },
      { path: folders(['Navigation', 'Screens', 'Components', 'Stores', 'Services']) },
    ),

    rule('core-uses-nothing-above-it', { path: '^core/' }, { pathNot: '^(core|node_modules)/' }),
    rule('core-has-no-react', { path: '^core/' }, { path: '^node_modules/@?(react|expo|mobx)' }),
    rule('app-has-no-node-api', { path: '^(src/|index\\.js)' }, { dependencyTypes: ['core'] }),

    rule(
      'app-stays-out-of-the-server',
      { path: '^(src/|index\\.js)' },
      { path: '^(server|scripts|bench|test)/' },
    ),
    rule(
      'server-stays-out-of-the-app',
      { path: '^server/' },
      { path: '^(src/|index\\.js|scripts/|bench/|test/)' },
    ),
    rule(
      'modules-meet-through-their-index',
      { path: '^server/modules/([^/]+)/' },
      { path: '^server/modules/[^/]+/', pathNot: '^server/modules/($1/|[^/]+/index\\.js$)' },
    ),
    rule(
      'modules-are-entered-through-their-index',
      { path: '^server/', pathNot: '^server/modules/' },
      { path: '^server/modules/[^/]+/', pathNot: '^server/modules/[^/]+/index\\.js$' },
    ),
    rule(
      'installed-code-has-its-packages',
      { path: '^(server|core)/' },
      { dependencyTypes: ['npm-dev'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'react-native', 'default'],
      mainFields: ['react-native', 'module', 'main'],
    },
  },
};
