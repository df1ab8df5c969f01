import type { Position } from '@milestones/atlas/distance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { Card } from '../components/card';
import { Neatline } from '../components/neatline';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { MiniMap } from '../map/mini-map';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { SPACE } from '../theme/metrics';

interface Props {
  position: Position;
  name: string;
  detail?: string;
  onChange: () => void;
}

const styles = StyleSheet.create({ words: { padding: SPACE.md, paddingLeft: SPACE.lg } });

/** The place that a form is about, on a map so that a namesake elsewhere is noticed. */
export function ChosenPlace({ position, name, detail, onChange }: Props): ReactElement {
  const format = useFormat();
  const { height, largeText } = useLayout();
  return (
    <Card flush>
      <MiniMap position={position} style={{ height: height / 6 }} />
      <Neatline />
      <Stack row={!largeText} style={styles.words}>
        <Stack fill={!largeText}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" tone="muted">
            {detail || format.coordinates(position)}
          </Text>
        </Stack>
        <Button label="Change" spokenLabel="Change place" variant="quiet" onPress={onChange} />
      </Stack>
    </Card>
  );
}
