import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useLayout } from '../state/layout';
import { SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  detail?: string | null;
  /** Beside the title, or under it where there is no room. */
  value?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** A toned row acts at once, so it has no chevron. */
  tone?: 'accent' | 'danger';
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, detail, value, icon: Icon, leading, trailing, tone, onPress, disabled, ...rest } = props;
  const styles = useStyles();
  const colors = useColors();
  const { largeText } = useLayout();
  const leadsOn = onPress && !tone && !rest.role;
  const content = (
    <>
      {leading}
      {Icon && !largeText && <Icon size={20} strokeWidth={1.75} color={colors[tone ?? 'muted']} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text tone={tone} style={styles.phrase}>
            {title}
          </Text>
          {value ? (
            <Text tone="muted" selectable={!onPress} style={styles.phrase}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (leadsOn && <ChevronRight size={18} color={colors.outline} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...rest}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    outlineOffset: -2,
  },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  phrase: { maxWidth: '100%' },
}));
