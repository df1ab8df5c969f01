import { build } from 'esbuild';

/** What the phone's entry file evaluates. Metro bundles the target of an import() too, but runs it only on demand. */
async function evaluatedAtStart(platform) {
  const { metafile } = await build({
    entryPoints: ['apps/phone/index.ts'],
    bundle: true,
    write: false,
    metafile: true,
    format: 'esm',
    resolveExtensions: [`.${platform}.ts`, '.ts', '.tsx'],
    loader: { '.bin': 'empty', '.db': 'empty' },
    plugins: [
      {
        name: 'our static imports',
        setup: ({ onResolve }) =>
          onResolve({ filter: /./ }, ({ path, kind }) => {
            const followed =
              kind === 'entry-point' || (kind === 'import-statement' && /^(\.|@milestones\/)/.test(path));
            return followed ? undefined : { external: true };
          }),
      },
    ],
  });
  const imports = Object.values(metafile.inputs).flatMap((input) => input.imports);
  return [...new Set(imports.filter(({ kind }) => kind === 'import-statement').map(({ path }) => path))];
}

test.each(['ios', 'android'])(
  'a background wake on %s loads no screens, map shapes or importers',
  async (platform) => {
    const modules = await evaluatedAtStart(platform);

    expect(modules).toContain('packages/core/src/services.ts');
    expect(modules).toContain(platform === 'ios' ? 'expo-widgets' : 'react-native-android-widget');
    const heavy = [
      /^packages\/ui\/src\/(?!theme\/(colors|type)\.ts)/,
      /^apps\/phone\/src\/screens\//,
      /^packages\/core\/src\/(app\.ts|imports|exports|backup)/,
      /^packages\/atlas\/src\/.*shapes/,
      /^(@react-navigation|d3-|topojson|exifreader|saxes|papaparse|@streamparser|valtio)/,
      /^(react-native-(maps|svg)|expo-(media-library|image|document|sharing))/,
    ];
    expect(modules.filter((path) => heavy.some((pattern) => pattern.test(path)))).toEqual([]);
  },
);
