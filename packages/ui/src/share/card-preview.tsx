import type { Card } from '@milestones/core/cards/cards';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { Measured } from '../map/measured';
import type { Scheme } from '../theme/colors';
import { SchemeContext, createStyles } from '../theme/theme';
import { CARD_SIZE } from './card-parts';
import { RecordFace } from './record-face';
import { RegionsFace } from './regions-face';
import { YearFace } from './year-face';

interface Props {
  card: Card;
  scheme: Scheme;
  /** Gets the view to capture. */
  ref: Ref<View>;
}

/** The card is laid out at one size on every device, and only scaled to fit the screen. */
export function CardPreview({ card, scheme, ref }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Measured style={styles.box}>
        {({ width }) => (
          <View style={[styles.scaled, { transform: [{ scale: width / CARD_SIZE.width }] }]}>
            <View ref={ref} testID="share-card" collapsable={false}>
              <SchemeContext value={scheme}>
                {card.type === 'record' && <RecordFace card={card} />}
                {card.type === 'regions' && <RegionsFace card={card} />}
                {card.type === 'year' && <YearFace card={card} />}
              </SchemeContext>
            </View>
          </View>
        )}
      </Measured>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.rule },
  box: { aspectRatio: CARD_SIZE.width / CARD_SIZE.height },
  scaled: { ...CARD_SIZE, transformOrigin: 'top left' },
}));
