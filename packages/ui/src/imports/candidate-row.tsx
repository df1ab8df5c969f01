import type { Region } from '@milestones/atlas/atlas';
import type { Candidate } from '@milestones/core/imports/imports';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import Earth from 'lucide-react-native/icons/earth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '../components/checkbox-row';
import { Flag } from '../components/flag';
import { KindBadge } from '../components/kind-badge';
import { Row } from '../components/row';
import { SpotPhoto } from '../photos/spot-photo';
import { useFormat } from '../state/format';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { useWhereabouts } from './use-whereabouts';

const styles = StyleSheet.create({
  picture: { width: 40, height: 40, borderRadius: RADIUS },
  centred: { alignItems: 'center', justifyContent: 'center' },
});

export function Emblem({ of }: { of: { kind: Kind } | { region: Region } }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.picture, styles.centred]}>
      {'kind' in of ? (
        <KindBadge kind={of.kind} />
      ) : of.region.level === 'continent' ? (
        <Earth size={26} strokeWidth={1.5} color={colors.muted} />
      ) : (
        <Flag code={of.region.code} width={32} />
      )}
    </View>
  );
}

interface Props {
  candidate: Candidate;
  withPhoto: boolean;
  /** Without it the row has no checkbox. */
  onChange?: (candidate: Candidate, ticked: boolean) => void;
}

export function CandidateRow({ candidate, withPhoto, onChange }: Props): ReactElement {
  const format = useFormat();
  const isRecord = 'kind' in candidate;
  const title = isRecord ? KINDS[candidate.kind].title : candidate.region.name;
  const value = isRecord ? format.value(candidate.kind, candidate.value) : null;
  const detail = useWhereabouts(
    candidate,
    isRecord || candidate.region.level === 'continent' ? 'line' : 'title',
  );
  const emblem = <Emblem of={candidate} />;
  const leading = withPhoto ? (
    <SpotPhoto fixId={candidate.fixId} style={styles.picture} fallback={emblem} />
  ) : (
    emblem
  );
  const row = { title, value, detail, leading };
  if (!onChange) return <Row {...row} />;
  return (
    <CheckboxRow
      {...row}
      aria-label={[title, value, detail].filter(Boolean).join(', ')}
      checked={candidate.ticked}
      onChange={(ticked) => onChange(candidate, ticked)}
    />
  );
}
