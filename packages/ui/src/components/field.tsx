import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { FieldError } from '../state/action';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { TYPE } from '../theme/type';
import { Text } from './text';

interface Props extends Omit<TextInputProps, 'style'>, FieldError {
  label: string;
  /** For a toolbar: the label is the placeholder, and has no line of its own. */
  compact?: boolean;
  /** Shown underneath while there is no error. */
  hint?: string;
  unit?: string;
  icon?: LucideIcon;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
}

export function Field(props: Props): ReactElement {
  const {
    label,
    compact,
    hint,
    error,
    unit,
    icon: Icon,
    trailing,
    onEdit,
    onFocus,
    onBlur,
    ...input
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!compact && (
        <Text aria-hidden variant="control">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
        {Icon && <Icon size={18} color={colors.muted} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholder={compact ? label : undefined}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          style={[styles.input, input.multiline && styles.multiline]}
          onChange={onEdit}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit ? (
          <Text tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  refused: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.md,
    fontSize: TYPE.body.fontSize,
    color: colors.ink,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, maxHeight: 220, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.md },
}));
