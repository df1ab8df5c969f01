import type { Undo } from '@milestones/core/ledger/ledger';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useApp } from '../state/app';
import { explainFailure } from '../state/failure';
import { useLayout } from '../state/layout';
import { setToast, useOverlays } from '../state/overlays';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const BRIEF_MS = 3000;
const PER_LETTER_MS = 50;
const LONG_MS = 12_000;
/** Clears the tab bar, or a footer's button. */
const LIFT = 84;

/** Shows the toast that `useToast` sets. */
export function ToastBar(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { largeText } = useLayout();
  const overlays = useOverlays();
  const { toast, sheets } = useSnapshot(overlays);
  const { errors } = useApp().ports;

  function takeBack(undo: Undo): void {
    setToast(overlays, null);
    undo().catch((error) => {
      errors.report(error);
      // The toast is the only way back, so it is offered again.
      setToast(overlays, { message: explainFailure(error, 'That couldn’t be undone.'), failed: true, undo });
    });
  }

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const toRead = BRIEF_MS + toast.message.length * PER_LETTER_MS;
    const timer = setTimeout(() => setToast(overlays, null), toast.undo || toast.failed ? LONG_MS : toRead);
    return () => clearTimeout(timer);
  }, [overlays, toast]);

  if (!toast) return null;
  const { undo } = toast;
  // At the bottom it would cover an open sheet, or be covered by the keyboard, which is often up when a save fails.
  const atTop = toast.failed || Object.keys(sheets).length > 0;
  const edge = atTop ? { top: insets.top + SPACE.sm } : { bottom: insets.bottom + LIFT };
  return (
    <View style={[styles.stage, edge]}>
      <View
        testID="toast"
        role={toast.failed ? 'alert' : 'status'}
        style={[styles.toast, toast.failed && styles.failed]}
      >
        <Text tone="inverse" style={[styles.message, largeText && undo ? styles.above : styles.beside]}>
          {toast.message}
        </Text>
        {undo && (
          <Touchable onPress={() => takeBack(undo)} style={styles.undo}>
            <Text variant="strong" tone="inverse" style={styles.undoLabel}>
              Undo
            </Text>
          </Touchable>
        )}
        <IconButton
          icon={X}
          label="Dismiss message"
          color={colors.inverse}
          onPress={() => setToast(overlays, null)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 460,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  failed: { backgroundColor: colors.danger },
  message: { paddingVertical: SPACE.md },
  beside: { flex: 1 },
  above: { width: '100%' },
  undo: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
  undoLabel: { textDecorationLine: 'underline' },
}));
