import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { Row, type RowProps } from './row';

type Checked = boolean | 'mixed';

interface Props extends Omit<RowProps, 'onPress' | 'role' | 'aria-checked'> {
  checked: Checked;
  onChange: (checked: boolean) => void;
}

export function CheckboxRow({ checked, onChange, leading, ...row }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const Mark = checked === 'mixed' ? Minus : Check;
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(checked !== true)}
      leading={
        <>
          <View style={[styles.box, checked && styles.checked]}>
            {checked && <Mark size={16} strokeWidth={3} color={colors.inverse} />}
          </View>
          {leading}
        </>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
