import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { Touchable } from './touchable';

interface Props {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

export function IconButton({ icon: Icon, label, color, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon size={22} strokeWidth={1.75} color={color ?? colors.ink} />
    </Touchable>
  );
}
