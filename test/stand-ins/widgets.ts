import type { WidgetName, Widgets, WidgetSnapshot } from '@milestones/core/ports/widgets';
import type { Kind } from '@milestones/core/records/kinds';
import { proxy } from 'valtio/vanilla';

export interface WidgetsState {
  /** Null until the app has run. */
  snapshot: WidgetSnapshot | null;
  redraws: Record<WidgetName, number>;
  /** What the user chose in the single widget's configuration. */
  kind: Kind;
  /** As on iOS. */
  rationed: boolean;
}

export interface WidgetsStandIn extends Widgets {
  readonly state: WidgetsState;
  configure: (kind: Kind) => void;
}

export function createWidgets(initial: Partial<WidgetsState> = {}): WidgetsStandIn {
  const state = proxy<WidgetsState>({
    snapshot: null,
    redraws: { record: 0, records: 0, regions: 0 },
    kind: 'north',
    rationed: false,
    ...initial,
  });
  return {
    state,
    rationed: state.rationed,
    configure(kind) {
      state.kind = kind;
    },
    async show(snapshot, changed) {
      state.snapshot = JSON.parse(JSON.stringify(snapshot)) as WidgetSnapshot;
      for (const name of changed) state.redraws[name]++;
    },
  };
}
