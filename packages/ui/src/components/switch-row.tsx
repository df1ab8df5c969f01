import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../theme/theme';
import { covered } from './keys';
import { Row, type RowProps } from './row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });

/** The whole row is the control, so the switch in it only shows the state. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const colors = useColors();
  const thumb = { thumbColor: colors.onDarkroom, activeThumbColor: colors.onDarkroom };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View {...covered(true)} style={styles.picture}>
          <Switch value={value} trackColor={{ true: colors.accent, false: colors.outline }} {...thumb} />
        </View>
      }
    />
  );
}
