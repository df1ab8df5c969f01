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
  const { data: album = [] } = useRead(
    ['album', subjects, most],
    (app) => readAlbum(app.photos, subjects, { most }),
    {
      keepPrevious: true,
    },
  );
  if (album.length === 0) return null;
  // What rows of three leave over goes first, and larger, so that the grid has no hole.
  const leading = album.length % 3;
  return (
    <Section title={title} plain>
      <View style={styles.grid}>
        {album.map(({ ref, thumbnail, original }, at) => (
          <View
            key={ref.id}
            style={[styles.cell, at < leading && (leading === 1 ? styles.whole : styles.half)]}
          >
            <Touchable
              aria-label={`Open photo ${at + 1} of ${album.length}`}
              onPress={() =>
                navigate('PhotoViewer', { subjects: album.map(({ subject }) => subject), photoId: ref.id })
              }
              style={styles.tile}
            >
              <Picture
                uris={at < leading ? [original, thumbnail] : [thumbnail, original]}
                fallback={<MissingPhoto color={colors.muted} />}
              />
            </Touchable>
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
