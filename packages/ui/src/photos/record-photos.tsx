import type { AttachResult } from '@milestones/core/photos/photos';
import type { RecordEvent } from '@milestones/core/records/records';
import type { Format } from '@milestones/core/text/format';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/button';
import { Section } from '../components/section';
import { Touchable } from '../components/touchable';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useToast } from '../state/overlays';
import { useRead } from '../state/read';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { MissingPhoto } from './missing-photo';
import { Picture } from './picture';

function describe({ added, alreadyThere, unreadable }: AttachResult, format: Format): string {
  const outcomes = [
    [added, 'attached'],
    [alreadyThere, 'already here'],
    [unreadable, 'could not be opened'],
  ] as const;
  return outcomes
    .filter(([count]) => count > 0)
    .map(([count, outcome]) => `${format.count(count, 'photo')} ${outcome}`)
    .join(', ');
}

export function RecordPhotos({ event }: { event: RecordEvent }): ReactElement {
  const app = useApp();
  const nav = useNav();
  const format = useFormat();
  const toast = useToast();
  const colors = useColors();
  const styles = useStyles();
  const subject = { fixId: event.spot.fixId, eventId: event.id };
  const { data: photos = [] } = useRead(['photos', subject], () => app.photos.list(subject));
  const attach = useAction(async () => {
    const result = await app.photos.attach(event);
    const message = describe(result, format);
    if (result.unreadable > 0) toast.fail(message);
    else if (message) toast.show(message);
  });

  return (
    <Section title="Photos" plain>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map(({ ref, thumbnail, original }, index) => (
            <View key={ref.id} style={styles.cell}>
              <Touchable
                aria-label={`Open photo ${index + 1} of ${photos.length}`}
                onPress={() => nav.navigate('PhotoViewer', { subjects: [subject], photoId: ref.id })}
                style={styles.tile}
              >
                <Picture uris={[thumbnail, original]} fallback={<MissingPhoto color={colors.muted} />} />
              </Touchable>
            </View>
          ))}
        </View>
      )}
      <Button
        label="Attach photos"
        variant="secondary"
        icon={ImagePlus}
        busy={attach.busy}
        onPress={attach.run}
      />
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
  tile: { aspectRatio: 1, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.shoal },
}));
