import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from '../theme/theme';
import { TYPE } from '../theme/type';

export type Tone = 'ink' | 'muted' | 'accent' | 'danger' | 'caution' | 'good' | 'inverse';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** In place of a tone, such as a kind's colour. */
  color?: string;
  centered?: boolean;
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });

// Display sizes are large already. As in the system's own type, they grow less than the rest.
const LARGEST_SCALE: Partial<Record<keyof typeof TYPE, number>> = {
  hero: 1.2,
  title: 1.4,
  figure: 1.8,
  heading: 1.8,
};

export function Text({
  variant = 'body',
  tone = 'ink',
  color,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[styles[variant], centered && styles.centered, { color: color ?? colors[tone] }, style]}
      {...rest}
    />
  );
}
