import type { Kind } from '@milestones/core/records/kinds';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_ICONS } from '../theme/kind-icons';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/theme';

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});

export function KindBadge({ kind, size = 32 }: { kind: Kind; size?: number }): ReactElement {
  const colors = useColors();
  const Icon = KIND_ICONS[kind];
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, height: size, backgroundColor: colors.kind[kind] }]}
    >
      <Icon size={Math.round(6 + size * 0.38)} color={colors.inverse} />
    </View>
  );
}
