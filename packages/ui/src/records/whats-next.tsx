import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { NextGoal } from '@milestones/core/records/records';
import type { ReactElement } from 'react';
import { Card } from '../components/card';
import { Flag } from '../components/flag';
import { Loaded } from '../components/loaded';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { surroundings } from '../search/place-words';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';
import { useSettings } from '../state/settings';

export function WhatsNext({ kind }: { kind: Kind }): ReactElement {
  const next = useRead(['next', kind], (app) => app.records.next(kind), { follows: 'facts' });
  return (
    <Section title="What’s next" plain>
      <Card>
        <Loaded read={next}>
          {(goal) =>
            goal ? <Goal kind={kind} goal={goal} /> : <Text>Nowhere on Earth would beat your record.</Text>
          }
        </Loaded>
      </Card>
    </Section>
  );
}

function Goal({ kind, goal: { value, place } }: { kind: Kind; goal: NextGoal }): ReactElement {
  const format = useFormat();
  const { home } = useSettings();
  const isDistance = KINDS[kind].measures === 'distance';
  return (
    <>
      <Text>
        Reach <Text variant="strong">{format.atLeast(kind, value)}</Text>
        {isDistance && ' from home'} to set a new record.
        {place && ' The nearest well-known place that would do it:'}
      </Text>
      {place && (
        <Stack row gap="md">
          <Flag code={place.countryCode} width={30} />
          <Stack fill>
            <Text variant="place">{[place.name, surroundings(place)].filter(Boolean).join(', ')}</Text>
            <Text variant="caption" tone="muted">
              {!isDistance && `${format.value(kind, place.value)} · `}
              {format.distance(place.distanceKm)} from {home ? 'home' : 'your record'}
            </Text>
          </Stack>
        </Stack>
      )}
    </>
  );
}
