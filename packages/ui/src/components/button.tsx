import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { Text, type Tone } from './text';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<Variant, Tone> = {
  primary: 'inverse',
  secondary: 'ink',
  quiet: 'accent',
  danger: 'inverse',
};

export function Button(props: Props): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon: Icon,
    busy = false,
    disabled,
    spokenLabel,
    style,
  } = props;
  const styles = useStyles();
  const color = useColors()[TONES[variant]];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : Icon && <Icon size={18} color={color} />}
      <Text variant="strong" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.ink },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  quiet: { paddingHorizontal: SPACE.sm },
  danger: { backgroundColor: colors.danger },
}));
