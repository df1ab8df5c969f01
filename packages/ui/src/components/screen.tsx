import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { StackHeader, TabHeader } from './screen-header';
import { ScrollArea, TabScrollArea } from './scroll-area';

interface Props {
  /** Without one there is no header. */
  title?: string;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  /** False gives the children the whole height, unpadded, for a list or a map of their own. */
  scroll?: boolean;
  /** Tabs are `full` unless told, and other screens `reading`. */
  width?: keyof typeof MAX_WIDTH;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, actions, scroll = true, width, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  const Header = inTab ? TabHeader : StackHeader;
  const Scroller = inTab ? TabScrollArea : ScrollArea;
  const column = [styles.column, { maxWidth: MAX_WIDTH[width ?? (inTab ? 'full' : 'reading')] }];
  const homeBar = inTab ? 0 : insets.bottom;
  const underContent = footer ? 0 : homeBar;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && <Header title={title} actions={actions} />}
      {scroll ? (
        <Scroller
          contentContainerStyle={[column, styles.content, { paddingBottom: SPACE.xl + underContent }]}
        >
          {children}
        </Scroller>
      ) : (
        <View style={[column, styles.fixed, { paddingBottom: underContent }]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(homeBar, SPACE.md) }]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
  fixed: { flex: 1 },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  footerContent: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
}));
