const test = '(\\.test\\.tsx?$|/test/)';
const app = '^apps/mobile/src';
const library = (...names) => `node_modules/(${names.join('|')})/`;

/** Libraries that only draw or navigate. Every other Expo module is a device API. */
const drawing = 'expo-(router|image|font|status-bar|splash-screen)/';

const rule = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

export default {
  forbidden: [
    rule('no-cycles', 'Move the shared part below both.', {}, { circular: true }),
    rule('resolvable', 'Every import must lead somewhere.', {}, { couldNotResolve: true }),
    rule(
      'app-and-server-apart',
      'They share only the contract.',
      { path: '^apps/([^/]+)/', pathNot: test },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    rule(
      'contract-stands-alone',
      'It runs on phones and on the server, so it uses neither.',
      { path: '^packages/contract/', pathNot: test },
      { path: ['^apps/', library('react', 'react-native', 'expo[^/]*')] },
    ),
    rule(
      'no-node-on-phones',
      'A phone has no Node.',
      { path: ['^packages/contract/src/', app], pathNot: test },
      { dependencyTypes: ['core'] },
    ),
    rule(
      'features-through-index',
      'A feature reaches another only through its index.ts.',
      { path: '^(apps/[^/]+/src/features/[^/]+)/', pathNot: test },
      { path: '^apps/[^/]+/src/features/[^/]+/', pathNot: ['^$1/', 'features/[^/]+/index\\.ts$'] },
    ),
    rule(
      'features-entered-by-index',
      'The rest of the code reaches a feature only through its index.ts.',
      { path: '^apps/', pathNot: ['/src/features/', test] },
      { path: '^apps/[^/]+/src/features/[^/]+/', pathNot: 'features/[^/]+/index\\.ts$' },
    ),
    rule(
      'foundations-know-no-feature',
      'Features build on ui, core and platform, never the other way round.',
      { path: `${app}/(ui|core|platform)/`, pathNot: test },
      { path: `${app}/(features|app)/` },
    ),
    rule(
      'http-through-the-client',
      'Call the server through the contract’s client.',
      { path: '^apps/mobile/' },
      { path: library('ky') },
    ),
    rule(
      'devices-through-platform',
      'Wrap a device API in src/platform, where it can have a web twin.',
      { path: app, pathNot: [`${app}/platform/`, test] },
      {
        path: library('expo-[^/]+', '@react-native-async-storage', 'idb-keyval'),
        pathNot: drawing,
      },
    ),
    rule(
      'no-test-code-shipped',
      'Only tests import tests.',
      { path: '/src/', pathNot: test },
      { path: test, pathNot: 'node_modules' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${import.meta.dirname}/apps/mobile/tsconfig.json` },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
