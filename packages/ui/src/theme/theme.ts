import { StyleSheet, useColorScheme } from 'react-native';
import { createContext, use } from 'react';
import { COLORS, type Colors, type Scheme } from './colors';

/** The root provides the system's scheme. A picture made for sharing may provide its own. */
export const SchemeContext = createContext<Scheme>('light');

export const useSystemScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => COLORS[use(SchemeContext)];

/** Makes a hook that gives the styles for the current scheme. Each scheme's are built once. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles(): T {
    const scheme = use(SchemeContext);
    return sheetFor(scheme);
  };

  function sheetFor(scheme: Scheme): T {
    return (sheets[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  }
}
