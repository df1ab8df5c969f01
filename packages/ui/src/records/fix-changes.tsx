import type { Spot } from '@milestones/core/fixes/spot';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { ClosingRow } from '../components/closing-row';
import { Row } from '../components/row';
import { useApp } from '../state/app';
import { CorrectionSheet } from './correction-sheet';

/** The rows that correct a fix or disown it. */
export function FixChanges({ spot }: { spot: Spot }): ReactElement {
  const { fixes } = useApp();
  const [correcting, setCorrecting] = useState(false);
  return (
    <>
      <Row
        icon={Pencil}
        title="Correct details"
        detail="Place name, date or altitude"
        onPress={() => setCorrecting(true)}
      />
      <ClosingRow
        icon={MapPinOff}
        tone="danger"
        title="I was never here"
        detail="Sets this position aside for every record and region"
        act={() => fixes.neverHere(spot.fixId)}
        done="Position set aside"
      />
      {correcting && <CorrectionSheet spot={spot} onClose={() => setCorrecting(false)} />}
    </>
  );
}
