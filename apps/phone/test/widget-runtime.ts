import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { build, type Plugin } from 'esbuild';

const FOLDER = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');

/** Resolves as expo-widgets' own metro.config.js does, with which Xcode builds the runtime. Metro is too slow here. */
const asInXcode: Plugin = {
  name: 'widget runtime',
  setup(bundler) {
    bundler.onResolve(
      { filter: /^(expo|expo-modules-core|react|react-native|react\/jsx-runtime)$/ },
      ({ path }) => ({
        path: join(FOLDER, `${path.replace('react/', '')}-stub.ts`),
      }),
    );
    bundler.onResolve({ filter: /^react-native[/-]/ }, ({ path }) => ({ path, namespace: 'empty' }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {};' }));
  },
};

/** Starts expo-widgets' JavaScript runtime in a bare context, and calls a layout as its Swift does. */
export async function startWidgetRuntime(
  layout: string,
): Promise<(props: object, environment: object) => unknown> {
  const { outputFiles } = await build({
    entryPoints: [join(FOLDER, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: {},
    define: { __DEV__: 'false' },
    logLevel: 'error',
    plugins: [asInXcode],
  });
  const context = createContext();
  runInContext(`${outputFiles[0].text}\nglobalThis.__expoWidgetLayout = (${layout});`, context);
  return (props, environment) =>
    runInContext(
      `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`,
      context,
    ) as unknown;
}
