import type { ShownPhoto } from '@milestones/core/photos/photos';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { MissingPhoto } from './missing-photo';
import { Picture } from './picture';

interface Props {
  photos: readonly ShownPhoto[];
  index: number;
  onSwipe(index: number): void;
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

export function PhotoPager({ photos, index, onSwipe }: Props): ReactElement {
  const colors = useColors();
  const pager = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { width } = size;
  const swipedTo = useRef<number>(null);
  const showPage = (): void => pager.current?.scrollTo({ x: index * width, animated: false });

  // Only a change from outside moves the pages: a swipe is still moving them itself.
  useEffect(() => {
    if (swipedTo.current !== index) pager.current?.scrollTo({ x: index * width, animated: false });
    swipedTo.current = null;
  }, [index, width]);

  function followSwipe(offset: number): void {
    const page = Math.round(offset / width);
    if (page === index || !photos[page]) return;
    swipedTo.current = page;
    onSwipe(page);
  }

  return (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      onContentSizeChange={showPage}
      onScroll={({ nativeEvent }) => followSwipe(nativeEvent.contentOffset.x)}
      style={styles.pager}
    >
      {photos.map(({ original, thumbnail }, page) => (
        <ScrollView key={page} maximumZoomScale={4} showsVerticalScrollIndicator={false} style={size}>
          <View accessible role="img" aria-label={`Photo ${page + 1}`} style={size}>
            {Math.abs(page - index) <= 1 && (
              <>
                {/* The thumbnail shows while the original comes down from the cloud, or if it cannot. */}
                <Picture uris={[thumbnail]} fit="contain" fallback={null} />
                <Picture
                  uris={[original]}
                  fit="contain"
                  fallback={!thumbnail && <MissingPhoto color={colors.onDarkroom} />}
                />
              </>
            )}
          </View>
        </ScrollView>
      ))}
    </ScrollView>
  );
}
