import type { ShownPhoto } from '@milestones/core/photos/photos';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CompassRose } from '../components/compass-rose';
import { Neatline } from '../components/neatline';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Picture } from '../photos/picture';
import { SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';

/** In points. Four by five is the tallest picture that feeds show uncropped. */
export const CARD_SIZE = { width: 400, height: 500 } as const;
export const CARD_MARGIN = 20;

/** A card is a picture of a fixed size, so its lettering ignores the system's text size. */
export function Lettering(props: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

interface SheetProps {
  /** Takes the height that the words leave. */
  picture: ReactNode;
  color?: string;
  footnote?: string;
  children: ReactNode;
}

/** What every card has: a framed picture over a graduated border, its words, and the app's mark. */
export function CardSheet({ picture, color, footnote, children }: SheetProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sheet}>
      <View style={styles.picture}>{picture}</View>
      <Neatline color={color} />
      <View style={styles.words}>{children}</View>
      <Stack row gap="sm" style={styles.foot}>
        <Lettering variant="caption" tone="muted" style={styles.fill}>
          {footnote}
        </Lettering>
        <CompassRose size={20} />
        <Lettering variant="label">Milestones</Lettering>
      </Stack>
    </View>
  );
}

/** The thumbnail shows until the original has come down from the cloud, or if it cannot. */
export function CardPhoto({ photo }: { photo: ShownPhoto }): ReactElement {
  return (
    <View style={useStyles().photo}>
      <Picture uris={[photo.thumbnail]} fallback={null} />
      <Picture uris={[photo.original]} fallback={null} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: { ...CARD_SIZE, padding: CARD_MARGIN, paddingBottom: SPACE.md, backgroundColor: colors.surface },
  picture: { flex: 1, overflow: 'hidden', borderWidth: 1, borderBottomWidth: 0, borderColor: colors.rule },
  words: { paddingVertical: SPACE.md },
  foot: { paddingTop: 10, borderTopWidth: 1, borderColor: colors.rule },
  fill: { flex: 1 },
  photo: { flex: 1, backgroundColor: colors.shoal },
}));
