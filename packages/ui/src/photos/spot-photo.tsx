import type { PhotoSubject } from '@milestones/core/photos/cover';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { together, type PartRead } from '../state/part-reads';
import { useRead } from '../state/read';
import { Picture } from './picture';

interface Props extends PhotoSubject {
  /** Sizes the frame, which holds the photo or else the fallback. */
  style?: StyleProp<ViewStyle>;
  /** Without one, there is no frame either until there is a photo. */
  fallback?: ReactNode;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

export const coverOf = ({ fixId, eventId = null }: PhotoSubject): PartRead<string | null> => [
  ['cover', fixId, eventId],
  (app) => together(app.photos.cover({ fixId, eventId })),
];

/** The one photo that stands for a record, a visit or any other fix. */
export function SpotPhoto({ fixId, eventId, style, fallback }: Props): ReactElement | null {
  const cover = useRead(...coverOf({ fixId, eventId }));
  if (!cover.data && fallback === undefined) return null;
  return (
    <View style={[styles.frame, style]}>
      {!cover.isPending && <Picture uris={[cover.data ?? null]} fallback={fallback} />}
    </View>
  );
}
