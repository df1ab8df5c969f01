import { readYears } from '@milestones/core/year/year-review';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Section } from '../components/section';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useNav } from '../navigation/routes';
import { useRead } from '../state/read';
import { RADIUS, SPACE, TOUCH } from '../theme/metrics';
import { createStyles } from '../theme/theme';

/** Newest first, and none until they are read. */
export const useYears = (): number[] => useRead(['years'], readYears, { follows: 'facts' }).data ?? [];

/** The way into each year's review. */
export function YearLinks(): ReactElement {
  const styles = useStyles();
  const { navigate } = useNav();
  return (
    <Section title="Year in review" plain>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.years}
      >
        {useYears().map((year) => (
          <Touchable
            key={year}
            aria-label={`${year} in review`}
            onPress={() => navigate('Year', { year })}
            style={styles.year}
          >
            <Text variant="heading" tone="accent">
              {year}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  // It runs to the screen's edge, where a year cut in half shows that there are more.
  strip: { marginHorizontal: -SPACE.lg },
  years: { minHeight: TOUCH, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  year: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
