import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  tone?: 'info' | 'caution' | 'danger';
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

const LOOKS = {
  info: { ink: 'ink', wash: 'shoal', icon: Info },
  caution: { ink: 'caution', wash: 'cautionWash', icon: TriangleAlert },
  danger: { ink: 'danger', wash: 'dangerWash', icon: TriangleAlert },
} as const;

export function Banner({ tone = 'info', title, message, icon, action, onDismiss }: Props): ReactElement {
  const colors = useColors();
  const look = LOOKS[tone];
  const Icon = icon ?? look.icon;
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.banner, { backgroundColor: colors[look.wash] }]}
    >
      <Icon size={20} strokeWidth={1.75} color={colors[look.ink]} />
      <View style={styles.words}>
        {title ? <Text variant="control">{title}</Text> : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="control" tone="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon={X} label="Dismiss" onPress={onDismiss} style={styles.dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS,
  },
  words: { flex: 1, gap: 2 },
  // The touch targets reach into the padding, so that the banner stays small.
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: -6, marginBottom: -SPACE.md },
  dismiss: { margin: -SPACE.md },
});
