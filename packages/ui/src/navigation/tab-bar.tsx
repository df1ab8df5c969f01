import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Compass from 'lucide-react-native/icons/compass';
import Earth from 'lucide-react-native/icons/earth';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useLayout } from '../state/layout';
import { SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import type { TabRoutes } from './routes';

const ICONS: Record<string, LucideIcon> = {
  Records: Compass,
  History: ScrollText,
  Regions: Earth,
  Stats: ChartLine,
} satisfies Record<keyof TabRoutes, LucideIcon>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { wide } = useLayout();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const open = index === state.index;
        const Icon = ICONS[name];
        const color = open ? colors.accent : colors.muted;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={open}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!open) navigation.navigate(name, params);
            }}
            style={[styles.tab, wide && styles.wideTab, open && styles.open]}
          >
            <Icon size={23} strokeWidth={open ? 2 : 1.6} color={color} />
            <Text variant="control" color={color} maxFontSizeMultiplier={1.3} style={!wide && styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginTop: -1,
    borderTopWidth: 2,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  wideTab: { flexDirection: 'row', gap: SPACE.sm },
  open: { borderColor: colors.accent },
  name: { fontSize: 11, lineHeight: 14 },
}));
