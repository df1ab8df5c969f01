import type { Gains } from '@milestones/core/imports/imports';
import { KINDS } from '@milestones/core/records/kinds';
import { listOf } from '@milestones/core/text/list';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useRead } from '../state/read';

function describe({ records, regions }: Gains): string {
  const kinds =
    records.length === 1 ? `a new ${KINDS[records[0].kind].title} record` : `${records.length} records`;
  const places = regions.map(({ region }) => region.name);
  const gains = [records.length > 0 && `set ${kinds}`, places.length > 0 && `add ${listOf(places, 3)}`];
  return `They would ${gains.filter(Boolean).join(', and ')}.`;
}

export function CatchUpPrompt(): ReactElement | null {
  const { photos } = useApp();
  const nav = useNav();
  const { data: catchUp } = useRead(['catch-up'], () => photos.catchUp());
  const dismiss = useAction(() => photos.dismissCatchUp());
  if (!catchUp) return null;
  return (
    <Banner
      icon={Images}
      title="New photos to review"
      message={describe(catchUp)}
      action={{ label: 'Review photos', onPress: () => nav.navigate('ImportPhotos', { catchUp: true }) }}
      onDismiss={dismiss.run}
    />
  );
}
