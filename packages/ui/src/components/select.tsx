import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { Row } from './row';
import type { Choice } from './segmented';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<T> {
  label: string;
  options: readonly (Choice<T> & { leading?: ReactNode })[];
  value: T;
  /** On the button, in place of the chosen option's label. */
  shown?: string;
  onChange: (value: T) => void;
}

/** A button that names the choice, and opens a sheet of the others. */
export function Select<T extends string>({ label, options, value, shown, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const list = useRef<ScrollView>(null);
  const at = options.findIndex((option) => option.value === value);
  const chosen = shown ?? options[at]?.label;

  function showChosen({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const rowsAbove = Math.max(0, at - 2);
    list.current?.scrollTo({ y: (layout.height / options.length) * rowsAbove, animated: false });
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${chosen}`} onPress={() => setOpen(true)} style={styles.button}>
        <Text variant="control" style={styles.chosen}>
          {chosen}
        </Text>
        <ChevronDown size={16} color={colors.accent} />
      </Touchable>
      {open && (
        <Sheet flush title={label} scrollRef={list} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label} onLayout={showChosen}>
            {options.map((option) => (
              <Row
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                leading={option.leading}
                trailing={option.value === value && <Check size={20} color={colors.accent} />}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chosen: { flexShrink: 1 },
}));
