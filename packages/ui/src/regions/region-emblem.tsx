import type { Region } from '@milestones/atlas/atlas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Flag } from '../components/flag';
import { trace } from '../map/vector/trace';
import { openingViewport } from '../map/vector/viewport';
import { useRead } from '../state/read';
import { useColors } from '../theme/theme';
import { regionFrame } from './region-frame';

interface Props {
  region: Region;
  visited: boolean;
}

const SIZE = { width: 32, height: 30 };

function Silhouette({ region, visited }: Props): ReactElement {
  const colors = useColors();
  const { data: path } = useRead(
    ['silhouette', region.level, region.code],
    async (app) => {
      const shapes = await app.shapes.load(region.level, 'coarse');
      const { plane, camera } = openingViewport({ ...regionFrame(region, shapes), spanKm: 0, room: 2 }, SIZE);
      const parts = shapes.flatMap((shape) => (shape.code === region.code ? shape.parts : []));
      return trace(parts.flatMap(plane.outlines), camera, SIZE, { closed: true, detail: 0.4 });
    },
    { follows: 'nothing' },
  );
  return (
    <View aria-hidden>
      <Svg {...SIZE}>
        {path ? <Path d={path} fill={visited ? colors.map.visited : colors.outline} /> : null}
      </Svg>
    </View>
  );
}

/** A country's flag, or the shape of a state or a continent. */
export function RegionEmblem(props: Props): ReactElement {
  return props.region.level === 'country' ? (
    <Flag code={props.region.code} width={30} />
  ) : (
    <Silhouette {...props} />
  );
}
