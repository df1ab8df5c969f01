import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChartPlate } from '../components/chart-plate';
import { Screen } from '../components/screen';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useLayout } from '../state/layout';
import { SPACE } from '../theme/metrics';

interface Props {
  /** Takes the place of the compass rose's star. */
  icon?: LucideIcon;
  eyebrow: string;
  title: string;
  message: string;
  promise: string;
  /** Buttons. */
  children: ReactNode;
}

const styles = StyleSheet.create({ words: { paddingTop: SPACE.sm } });

export function IntroPage({ icon, eyebrow, title, message, promise, children }: Props): ReactElement {
  const { largeText } = useLayout();
  return (
    <Screen footer={children}>
      {!largeText && <ChartPlate icon={icon} />}
      <Stack gap="sm" aria-live="polite" style={styles.words}>
        <Text variant="label" tone="accent">
          {eyebrow}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{message}</Text>
        <Text variant="caption" tone="muted">
          {promise}
        </Text>
      </Stack>
    </Screen>
  );
}
