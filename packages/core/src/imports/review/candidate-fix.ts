import type { CountedFix } from '../../fixes/counted';
import type { CandidateFix } from '../imports';

export const candidateFix = ({ id, lat, lon, takenAt, utcOffsetMin }: CountedFix): CandidateFix => ({
  fixId: id,
  lat,
  lon,
  takenAt,
  utcOffsetMin,
});
