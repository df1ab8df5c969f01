import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../state/layout';
import { setSheet, useOverlays } from '../state/overlays';
import { VisibleContext } from '../state/read';
import { SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { IconButton } from './icon-button';
import { onKey } from './keys';
import { Neatline } from './neatline';
import { ScrollArea } from './scroll-area';
import { Text } from './text';

const SHORT = 500;

interface Props {
  title: string;
  onClose: () => void;
  /** The children are rows that run to the edges. */
  flush?: boolean;
  /** Buttons that stay in view while the children scroll. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/**
 * Open for as long as it is rendered. It is drawn in the app's own top layer rather than a native modal, so that
 * toasts, dialogs and the system's pickers can all show above it.
 */
export function Sheet(props: Props): null {
  const overlays = useOverlays();
  const id = useId();
  const navigation = use(NavigationContext);
  const visible = use(VisibleContext);
  // A sheet makes room only for a keyboard that opens after it, and would lie hidden behind one that is up already.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
  useLayoutEffect(() => {
    const panel = (
      <NavigationContext value={navigation}>
        <Panel {...props} />
      </NavigationContext>
    );
    setSheet(overlays, id, visible && panel);
  });
  useLayoutEffect(() => () => setSheet(overlays, id, null), [overlays, id]);
  return null;
}

function Panel({ title, onClose, flush, footer, scrollRef, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide, height } = useLayout();
  // On a phone on its side, the keyboard leaves a field no room beside margins and buttons.
  const short = height < SHORT;
  const buttons = footer ? <View style={styles.footer}>{footer}</View> : null;
  const panel = useRef<View>(null);
  const focused = useRef(false);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!focused.current) panel.current?.focus();
    Animated.timing(opacity, { toValue: 1, duration: 120, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [opacity]);

  // Subscribed once, since the latest to subscribe gets the button, and that has to be the topmost sheet.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Animated.View style={[styles.scrim, { opacity }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.wideStage, { paddingTop: insets.top + (short ? 0 : SPACE.xl) }]}
      >
        <View
          ref={panel}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onFocus={() => (focused.current = true)}
          onAccessibilityEscape={onClose}
          {...onKey('Escape', onClose)}
          style={[
            styles.panel,
            wide ? styles.dialog : { paddingBottom: Math.max(insets.bottom, SPACE.lg) },
            short && styles.shortDialog,
          ]}
        >
          <Neatline />
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollArea ref={scrollRef}>
            <View style={!flush && styles.content}>{children}</View>
            {short && buttons}
          </ScrollArea>
          {!short && buttons}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center', alignItems: 'center' },
  panel: { flexShrink: 1, backgroundColor: colors.surface, outlineWidth: 0, outlineStyle: 'solid' },
  dialog: { width: 460, marginBottom: SPACE.xl, paddingBottom: SPACE.lg },
  shortDialog: { marginBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs, gap: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, gap: SPACE.sm },
}));
