/** What Android's widgets are drawn from. The launcher asks for one at any time, and the journal stays closed. */
import type { WidgetSnapshot } from '@milestones/core/ports/widgets';
import { ALL_KINDS, type Kind } from '@milestones/core/records/kinds';
import { Storage } from 'expo-sqlite/kv-store';
import { DEFAULT_KIND } from '../catalog';

/** A release that changes the snapshot's shape changes this key. */
const SNAPSHOT = 'widgets.snapshot.1';

const kindKey = (widgetId: number): string => `widgets.kind.${widgetId}`;

export const widgetStore = {
  async snapshot(): Promise<WidgetSnapshot | null> {
    return JSON.parse((await Storage.getItemAsync(SNAPSHOT)) ?? 'null') as WidgetSnapshot | null;
  },
  saveSnapshot: (snapshot: WidgetSnapshot): Promise<void> =>
    Storage.setItemAsync(SNAPSHOT, JSON.stringify(snapshot)),
  async kind(widgetId: number): Promise<Kind> {
    const chosen = await Storage.getItemAsync(kindKey(widgetId));
    return ALL_KINDS.find((kind) => kind === chosen) ?? DEFAULT_KIND;
  },
  saveKind: (widgetId: number, kind: Kind): Promise<void> => Storage.setItemAsync(kindKey(widgetId), kind),
  forgetKind: (widgetId: number): Promise<void> => Storage.removeItem(kindKey(widgetId)),
};
