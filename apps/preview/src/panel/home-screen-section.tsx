import { WIDGET_NAMES } from '@milestones/core/ports/widgets';
import { byKind, KINDS } from '@milestones/core/records/kinds';
import { WIDGETS } from '@milestones/phone/widgets/catalog';
import { drawWidget } from '@milestones/phone/widgets/draw-widget';
import type { WidgetsStandIn } from '@milestones/test/stand-ins/widgets';
import type { Scheme } from '@milestones/ui/theme/colors';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import './home-screen.css';
import { Section } from './section';
import { Select } from './select';
import { Widget } from './widget';

interface Props {
  widgets: WidgetsStandIn;
  scheme: Scheme;
  onOpen: (link: string) => void;
}

const KIND_TITLES = byKind((kind) => KINDS[kind].title);

export function HomeScreenSection({ widgets, scheme, onOpen }: Props): ReactNode {
  const { snapshot, kind } = useSnapshot(widgets.state);
  const [sizing, setSizing] = useState<'compact' | 'roomy'>('compact');
  const placed = WIDGET_NAMES.map((name) => ({
    name,
    kind,
    size: WIDGETS[name].sizes[sizing === 'compact' ? 0 : 1],
  }))
    // Small ones stand side by side.
    .sort((a, b) => Number(b.size === 'small') - Number(a.size === 'small'));
  return (
    <Section
      title="Home screen"
      hint="The widgets, from the snapshot that the app last wrote. Tap one to open it."
    >
      <div className={`home-screen ${scheme}`}>
        {placed.map((placement) => (
          <Widget
            key={placement.name}
            testId={`widget-${placement.name}`}
            face={drawWidget(snapshot, placement)}
            size={placement.size}
            scheme={scheme}
            onOpen={onOpen}
          />
        ))}
      </div>
      <div className="fields">
        <Select label="Single widget shows" value={kind} options={KIND_TITLES} onChange={widgets.configure} />
        <Select
          label="Widget size"
          value={sizing}
          options={{ compact: 'Compact', roomy: 'Roomy' }}
          onChange={(next) => setSizing(next)}
        />
      </div>
    </Section>
  );
}
