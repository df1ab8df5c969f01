import { useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useNav } from '../navigation/routes';
import { useLayout } from '../state/layout';
import { MAX_WIDTH, SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { IconButton } from './icon-button';
import { Neatline } from './neatline';
import { Text } from './text';

interface Props {
  title: string;
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNav();
  const { wide } = useLayout();
  return (
    <View style={styles.tab}>
      <View style={[styles.bar, styles.tabBar]}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {actions}
        <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      <Neatline blocks={wide ? 16 : 8} />
    </View>
  );
}

export function StackHeader({ title, actions }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNav();
  const { key } = useRoute();
  const first = navigation.getState().routes[0].key === key;
  return (
    <View style={[styles.bar, styles.stackBar, first && styles.first]}>
      {!first && <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />}
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52 },
  title: { flex: 1 },
  tab: { width: '100%', maxWidth: MAX_WIDTH.full, alignSelf: 'center', paddingHorizontal: SPACE.lg },
  // Lines the last icon up with the margin, rather than its larger touch target.
  tabBar: { marginRight: -10 },
  stackBar: { gap: SPACE.xs, paddingHorizontal: SPACE.xs, borderBottomWidth: 1, borderColor: colors.rule },
  first: { paddingLeft: SPACE.lg },
}));
