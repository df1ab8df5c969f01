import type { Card } from '@milestones/core/cards/cards';
import { HOME_ZONE_KM } from '@milestones/core/cards/home-privacy';
import { readCard } from '@milestones/core/cards/read-card';
import { KINDS } from '@milestones/core/records/kinds';
import type { Format } from '@milestones/core/text/format';
import { useIsFetching } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { use, useId, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { Loaded } from '../components/loaded';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Segmented, type Choice } from '../components/segmented';
import { Stack } from '../components/stack';
import { SwitchRow } from '../components/switch-row';
import type { ScreenProps } from '../navigation/routes';
import { Gone } from '../records/spot-page';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';
import { useSettings } from '../state/settings';
import type { Scheme } from '../theme/colors';
import { SchemeContext } from '../theme/theme';
import { useCapture } from './capture';
import { CardPreview } from './card-preview';

const SCHEMES: readonly Choice<Scheme>[] = [
  { value: 'light', label: 'Day' },
  { value: 'dark', label: 'Night' },
];

const styles = StyleSheet.create({ column: { width: '100%', maxWidth: 480, alignSelf: 'center' } });

function fileNameOf(card: Card): string {
  const about = card.type === 'record' ? card.kind : card.type === 'year' ? card.year : 'map';
  return `milestones-${about}.png`;
}

function whatIsLeftOut(card: Card, format: Format, hasHome: boolean): string {
  const home = hasHome
    ? 'where you live or have lived'
    : 'where tracking began, which counts as home until you set one';
  if (card.type === 'record' && !card.spot)
    return `This record was set within ${format.distance(HOME_ZONE_KM)} of ${home}. The card leaves out its place, figure and photos.`;
  if (card.type === 'record' && KINDS[card.kind].measures === 'distance')
    return `The distance is ${card.value === null ? 'left out' : 'rough'} on purpose: an exact one could be used to find your home.`;
  return 'A card never shows where your home is, and its file holds no location data.';
}

export function ShareScreen({ route: { params } }: ScreenProps<'Share'>): ReactElement {
  const { sharing } = useApp().ports;
  const capture = useCapture();
  const format = useFormat();
  const { home } = useSettings();
  const [scheme, setScheme] = useState(use(SchemeContext));
  const [withPhotos, setWithPhotos] = useState(true);
  const view = useRef<View>(null);
  // Read afresh each time: a card kept from before home was set would show it until the new one came.
  const read = useRead(['card', params, useId()], (app) => readCard(app, params));
  // Until its shapes are in, a map is plain water.
  const unfinished = useIsFetching({ predicate: ({ state }) => state.status === 'pending' }) > 0;

  const share = useAction(async () => {
    if (!view.current || !read.data) return;
    const png = await capture(view.current);
    await sharing.share({ name: fileNameOf(read.data), mimeType: 'image/png' }, (append) => append(png));
  });

  const button = (
    <Button
      label="Share picture"
      icon={Share}
      busy={share.busy}
      disabled={unfinished}
      onPress={share.run}
      style={styles.column}
    />
  );
  return (
    <Screen title="Share a card" footer={read.data && button}>
      <Loaded read={read}>
        {(card) => {
          if (!card)
            return <Gone title="Nothing to share yet" message="A card needs somewhere that you have been." />;
          const hasPhotos = 'photos' in card && card.photos.length > 0;
          return (
            <Stack gap="md" style={styles.column}>
              <CardPreview
                ref={view}
                card={hasPhotos && !withPhotos ? { ...card, photos: [] } : card}
                scheme={scheme}
              />
              <Segmented label="Colours" options={SCHEMES} value={scheme} onChange={setScheme} />
              {hasPhotos && (
                <Section>
                  <SwitchRow title="Include photos" value={withPhotos} onChange={setWithPhotos} />
                </Section>
              )}
              <Banner icon={ShieldCheck} message={whatIsLeftOut(card, format, home !== null)} />
            </Stack>
          );
        }}
      </Loaded>
    </Screen>
  );
}
