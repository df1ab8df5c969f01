import { KINDS } from '@milestones/core/records/kinds';
import type { RecordEvent } from '@milestones/core/records/records';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { ClosingRow } from '../components/closing-row';
import { Loaded } from '../components/loaded';
import { Screen } from '../components/screen';
import type { ScreenProps } from '../navigation/routes';
import { RecordPhotos } from '../photos/record-photos';
import { ShareButton } from '../share/share-button';
import { useApp } from '../state/app';
import { useRead } from '../state/read';
import { FixChanges } from './fix-changes';
import { RecordNote } from './record-note';
import { Gone, SpotPage } from './spot-page';
import { WhatsNext } from './whats-next';

const STANDINGS: Record<RecordEvent['standing'], string> = {
  current: 'Current record',
  past: 'Former record',
  outdone: 'No longer a record',
};

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { eventId, known } = route.params;
  const record = useRead(['record', eventId], (app) => app.records.get(eventId), { follows: 'facts', known });
  return (
    <Screen
      title={record.data ? KINDS[record.data.kind].title : 'Record'}
      width="full"
      actions={record.data && <ShareButton type="record" eventId={eventId} />}
    >
      <Loaded read={record}>
        {(event) =>
          event ? (
            <RecordPage event={event} />
          ) : (
            <Gone
              title="This is no longer a record"
              message="It was deleted, set aside, or outdone by somewhere you had been before."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function RecordPage({ event }: { event: RecordEvent }): ReactElement {
  const { records } = useApp();
  return (
    <SpotPage
      spot={event.spot}
      figure={{ ...event, standing: STANDINGS[event.standing] }}
      changes={
        <>
          <FixChanges spot={event.spot} />
          <ClosingRow
            icon={Trash}
            tone="danger"
            title="Delete record"
            detail={event.standing === 'current' ? 'The next best takes its place' : null}
            act={() => records.remove(event.id)}
            done="Record deleted"
          />
        </>
      }
    >
      {event.standing === 'outdone' && (
        <Banner message="You had already been beyond this. It stays in History for its note or photos." />
      )}
      <RecordPhotos event={event} />
      <RecordNote event={event} />
      <WhatsNext kind={event.kind} />
    </SpotPage>
  );
}
