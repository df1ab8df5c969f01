import type { Position } from '@milestones/atlas/distance';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { MapPin } from './scene';

export interface Extreme {
  kind: Kind;
  position: Position;
}

export const kindPin = ({ kind, position }: Extreme): MapPin => ({
  id: kind,
  look: kind,
  position,
  label: `Map pin: ${KINDS[kind].shortTitle}`,
});

export const homePin = (position: Position): MapPin => ({
  id: 'home',
  look: 'home',
  position,
  label: 'Home',
});
