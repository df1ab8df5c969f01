import type { WidgetName, WidgetSnapshot } from '@milestones/core/ports/widgets';
import { ALL_KINDS } from '@milestones/core/records/kinds';
import { DEFAULT_KIND, SIZES, WIDGETS } from '../catalog';
import { drawWidget } from '../draw-widget';
import type { LayoutProps } from './layout';

/** The app is not told how a widget was placed, so it hands over a face for every size and configuration. */
export function layoutProps(snapshot: WidgetSnapshot, name: WidgetName): LayoutProps {
  const faces: LayoutProps['faces'] = {};
  for (const size of WIDGETS[name].sizes) {
    const { family } = SIZES[size];
    if (name !== 'record') faces[family] = drawWidget(snapshot, { name, size, kind: DEFAULT_KIND });
    else
      for (const kind of ALL_KINDS) faces[`${family}/${kind}`] = drawWidget(snapshot, { name, size, kind });
  }
  return { faces };
}
