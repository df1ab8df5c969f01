import type { RegionLevel } from '@milestones/atlas/atlas';
import type { Candidate, KindPreview, Preview } from '@milestones/core/imports/imports';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { Format } from '@milestones/core/text/format';

export type ReviewLine = { key: string } & (
  | { type: 'heading' | 'outcome'; text: string }
  | { type: 'candidate'; candidate: Candidate }
  | { type: 'fold'; kind: Kind; open: boolean; text: string }
);

const LEVELS: [RegionLevel, singular: string, plural: string][] = [
  ['country', 'new country or territory', 'new countries and territories'],
  ['us_state', 'new US state', 'new US states'],
  ['continent', 'new continent', 'new continents'],
];

/** When nothing of a kind is ticked, more candidates than this fold away. */
const FEW = 3;

/** Says what the record will be, where that is not simply the best candidate. */
function outcomeOf({ kind, candidates, record }: KindPreview, format: Format): string | null {
  if (!record) return `${KINDS[kind].title} stays unset.`;
  if (record.id === candidates[0].id) return null;
  const value = format.value(kind, record.value);
  if (candidates.some(({ id }) => id === record.id)) return `${value} becomes the record instead.`;
  return `Your record stays ${value}.${candidates.some(({ ticked }) => ticked) ? ' This one joins your history.' : ''}`;
}

/** The candidates down to the first that is ticked. Those that led up to it, which can be thousands, fold away. */
function kindLines(preview: KindPreview, open: boolean, format: Format): ReviewLine[] {
  const { kind, candidates } = preview;
  const shown = candidates.findIndex(({ ticked }) => ticked) + 1 || (candidates.length > FEW ? 1 : FEW);
  const lines = candidates.slice(0, shown).map(lineOf);
  const outcome = outcomeOf(preview, format);
  if (outcome) lines.push({ key: `${kind} outcome`, type: 'outcome', text: outcome });
  if (candidates.length <= shown) return lines;
  const text = `${open ? 'Hide' : 'Show'} ${format.count(candidates.length - shown, 'earlier record')}`;
  lines.push({ key: `${kind} fold`, type: 'fold', kind, open, text });
  return open ? lines.concat(candidates.slice(shown).map(lineOf)) : lines;
}

const lineOf = (candidate: Candidate): ReviewLine => ({ key: candidate.id, type: 'candidate', candidate });

export function reviewLines(
  { records, regions }: Preview,
  openKind: Kind | null,
  format: Format,
): ReviewLine[] {
  const under = (text: string, lines: ReviewLine[]): ReviewLine[][] =>
    lines.length > 0 ? [[{ key: text, type: 'heading', text }], lines] : [];
  const regionGroups = LEVELS.flatMap(([level, singular, plural]) => {
    const found = regions.filter(({ region }) => region.level === level);
    return under(format.count(found.length, singular, plural), found.map(lineOf));
  });
  const recordLines = records.flatMap((preview) => kindLines(preview, preview.kind === openKind, format));
  return [...under('New records', recordLines), ...regionGroups].flat();
}

export function allTicked({ records, regions }: Preview): boolean | 'mixed' {
  const any = (ticked: boolean): boolean =>
    [regions, ...records.map(({ candidates }) => candidates)].some((group) =>
      group.some((each) => each.ticked === ticked),
    );
  return any(true) && any(false) ? 'mixed' : any(true);
}
