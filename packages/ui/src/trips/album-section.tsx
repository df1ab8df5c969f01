import type { PhotoSubject } from '@milestones/core/photos/cover';
import { readAlbum } from '@milestones/core/year/album';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../components/section';
import { Touchable } from '../components/touchable';
import { useNav } from '../navigation/routes';
import { MissingPhoto } from '../photos/missing-photo';
import { Picture } from '../photos/picture';
import { useRead } from '../state/read';
import { RADIUS } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';

interface Props {
  title: string;
  /** The best first, where there are more than `most`. */
  subjects: readonly PhotoSubject[];
  most?: number;
}

/** Absent where none of the subjects has a photo on this device. */
export function AlbumSection({ title, subjects, most = subjects.length }: Props): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const { navigate } = useNav();
  const { data: album = [], isPending } = useRead(['album', subjects, most], (app) =>
    readAlbum(app.photos, subjects, { most }),
  );
  // Blank tiles hold the room, so that what is under them stays put when the photos come.
  const count = isPending ? Math.min(most, subjects.length) : album.length;
  if (count === 0) return null;
  // What rows of three leave over goes first, and larger, so that the grid has no hole.
  const leading = count % 3;

  function tile(at: number): ReactElement {
    const { ref, thumbnail, original } = album[at];
    return (
      <Touchable
        aria-label={`Open photo ${at + 1} of ${count}`}
        onPress={() =>
          navigate('PhotoViewer', { subjects: album.map(({ subject }) => subject), photoId: ref.id })
        }
        style={styles.tile}
      >
        <Picture uris={[thumbnail, original]} fallback={<MissingPhoto color={colors.muted} />} />
        {at < leading && thumbnail ? <Picture uris={[original]} fallback={null} /> : null}
      </Touchable>
    );
  }

  return (
    <Section title={title} plain>
      <View style={styles.grid}>
        {Array.from({ length: count }, (_, at) => (
          <View key={at} style={[styles.cell, at < leading && (leading === 1 ? styles.whole : styles.half)]}>
            {isPending ? <View style={styles.tile} /> : tile(at)}
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 2 },
  half: { width: '49.99%', aspectRatio: 1.25 },
  whole: { width: '99.99%', aspectRatio: 1.8 },
  tile: { flex: 1, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.shoal },
}));
