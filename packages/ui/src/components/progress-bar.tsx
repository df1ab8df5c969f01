import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/theme';

/** `fraction` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { alignSelf: 'stretch', height: 8, borderWidth: 1, borderColor: colors.accent },
  done: { height: '100%', backgroundColor: colors.accent },
}));
