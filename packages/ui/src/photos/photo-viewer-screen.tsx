import type { ShownPhoto } from '@milestones/core/photos/photos';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/icon-button';
import { Loaded } from '../components/loaded';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useNav, type ScreenProps } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useToast } from '../state/overlays';
import { useRead } from '../state/read';
import { SPACE } from '../theme/metrics';
import { SchemeContext, createStyles } from '../theme/theme';
import { PhotoPager } from './photo-pager';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoId, subjects } = route.params;
  const app = useApp();
  const nav = useNav();
  const toast = useToast();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const read = useRead(['viewed-photos', subjects], async () =>
    (await Promise.all(subjects.map((subject) => app.photos.list(subject)))).flat(),
  );
  const photos = read.data ?? [];
  const [turnedTo, turnTo] = useState<number>();
  const opened = photos.findIndex(({ ref }) => ref.id === photoId);
  const index = Math.max(0, Math.min(turnedTo ?? opened, photos.length - 1));
  const photo: ShownPhoto | undefined = photos[index];

  const remove = useAction(async ({ ref }: ShownPhoto) => {
    turnTo(index);
    toast.show('Photo removed from the app', await app.photos.remove(ref));
    if (photos.length === 1) nav.goBack();
  });

  return (
    <SchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <View
        testID="photo-viewer"
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Stack row style={styles.bar}>
          <IconButton icon={X} label="Close" onPress={() => nav.goBack()} />
          <Text role="heading" aria-live="polite" variant="strong">
            {photos.length > 1 ? `${index + 1} of ${photos.length}` : 'Photo'}
          </Text>
          <IconButton
            icon={Trash}
            label="Remove photo"
            disabled={!photo}
            onPress={() => photo && remove.run(photo)}
          />
        </Stack>
        <Loaded read={read}>{() => <PhotoPager photos={photos} index={index} onSwipe={turnTo} />}</Loaded>
        <Stack row style={styles.bar}>
          {photos.length > 1 && (
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
          )}
          <Text variant="caption" tone="muted" centered style={styles.remark}>
            {photo?.thumbnail && !photo.original
              ? 'This is a small copy. The original is not in reach on this device.'
              : ''}
          </Text>
          {photos.length > 1 && (
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              disabled={index === photos.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          )}
        </Stack>
      </View>
    </SchemeContext>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.darkroom },
  bar: { minHeight: 56, justifyContent: 'space-between', paddingHorizontal: SPACE.sm },
  remark: { flex: 1 },
}));
