import { resolve } from 'node:path';

/** A path in the checkout. npm names its root from any folder in it; jest has no `import.meta` to ask. */
export const fromRoot = (...path: string[]): string =>
  resolve(process.env.npm_config_local_prefix ?? '.', ...path);
