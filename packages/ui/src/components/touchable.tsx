import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '../theme/metrics';
import { onKey } from './keys';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** The base of whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ onPress, style, role = 'button', disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      // Only a button answers the space bar by itself.
      {...(role !== 'button' && !disabled && onKey(' ', onPress))}
      {...rest}
    />
  );
}
