import * as flags from 'country-flag-icons/string/3x2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createStyles } from '../theme/theme';

const FLAGS: Partial<Record<string, unknown>> = flags;

/** Decoration beside a name. A US state's code gives the flag of the United States. */
export function Flag({ code, width = 24 }: { code: string | null; width?: number }): ReactElement | null {
  const styles = useStyles();
  const xml = code && FLAGS[code.slice(0, 2)];
  if (typeof xml !== 'string') return null;
  return (
    <View aria-hidden style={styles.flag}>
      <SvgXml xml={xml} width={width} height={(width * 2) / 3} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({ flag: { borderWidth: 1, borderColor: colors.rule } }));
