import { KINDS } from '@milestones/core/records/kinds';
import { rangeOfPeriod } from '@milestones/core/time/period';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Loaded } from '../components/loaded';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { useNav, type ScreenProps } from '../navigation/routes';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';
import { FixChanges } from './fix-changes';
import { Gone, SpotPage } from './spot-page';

export function BestScreen({ route }: ScreenProps<'Best'>): ReactElement {
  const { kind, period, known } = route.params;
  const { navigate } = useNav();
  const name = useFormat().period(period);
  const read = useRead(['best', kind, period], (app) => app.records.best(kind, rangeOfPeriod(period)), {
    follows: 'facts',
    known,
  });
  return (
    <Screen title={KINDS[kind].title} width="full">
      <Loaded read={read}>
        {(best) => {
          if (!best)
            return (
              <Gone title={`Nothing left in ${name}`} message="No position from then counts any more." />
            );
          const { spot, eventId, beyondRecord } = best;
          return (
            <SpotPage
              spot={spot}
              figure={{ ...best, standing: `Best of ${name}` }}
              changes={<FixChanges spot={spot} />}
            >
              {beyondRecord && (
                <Banner
                  icon={Award}
                  title="Just beyond your record"
                  message="This passes your all-time record, but by less than the threshold for a new one."
                />
              )}
              {eventId && (
                <Section>
                  <Row
                    icon={Award}
                    title="This set an all-time record"
                    detail="See its photos and note"
                    onPress={() => navigate('Record', { eventId })}
                  />
                </Section>
              )}
            </SpotPage>
          );
        }}
      </Loaded>
    </Screen>
  );
}
