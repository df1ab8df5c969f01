import { KINDS } from '@milestones/core/records/kinds';
import type { RecordEvent } from '@milestones/core/records/records';
import type { ReactElement } from 'react';
import { KindBadge } from '../components/kind-badge';
import { Row } from '../components/row';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { usePlace } from '../state/place';

export function RecordRow({ event }: { event: RecordEvent }): ReactElement {
  const { id, kind, value, spot, standing } = event;
  const { navigate } = useNav();
  return (
    <Row
      testID="record-set"
      leading={<KindBadge kind={kind} />}
      title={KINDS[kind].shortTitle}
      value={useFormat().value(kind, value)}
      detail={`${usePlace(spot).title} · ${standing === 'current' ? 'Still stands' : 'Since beaten'}`}
      onPress={() => navigate('Record', { eventId: id })}
    />
  );
}
