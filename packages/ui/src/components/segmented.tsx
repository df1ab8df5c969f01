import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../state/layout';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Choice<T> {
  value: T;
  label: string;
}

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  // Large text needs each segment as wide as its own words, on as many lines as that takes.
  const even = !useLayout().largeText;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, even && styles.even, chosen && styles.chosen]}
          >
            <Text variant="control" tone={chosen ? 'accent' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS, backgroundColor: colors.shoal },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.shoal,
  },
  even: { flexBasis: 0, paddingHorizontal: SPACE.xs },
  chosen: { backgroundColor: colors.surface, borderColor: colors.accent },
}));
