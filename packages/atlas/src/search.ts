import type { Place } from './atlas';
import type { Position } from './distance';
import { foldWords } from './fold';
import { PLACE_COLUMNS, type Gazetteer, type PlaceRow } from './gazetteer';
import { CODE_MARK, LAST_CHARACTER } from './gazetteer-format';
import { parseCoordinates } from './parse-coordinates';
import { reverse } from './reverse';

/** Long enough for a pasted map link. */
const MAX_QUERY_LENGTH = 2000;
const MAX_QUALIFIER_WORDS = 6;

// Ten points of score are worth a tenfold population.
const WHOLE_NAME_BONUS = 15;
const QUALIFIER_COST = 32;
const WHOLE_QUALIFIER_BONUS = 30;

/** What people add to a name: "the Louvre", "Mount Denali", "CDG airport", a postcode. */
const ADDED_WORDS = /^\s*(?:the|mount|mt\.?)\s|\s(?:airport|np|national park|volcano)\b|\b\d[\d-]+\b/gi;

type Match = PlaceRow & { score: number };

/** Places whose name starts with `name`, in a locality that has a word starting with each of `qualifiers`. */
function match(gazetteer: Gazetteer, name: string, qualifiers: string[], limit: number): Promise<Match[]> {
  const adjustment = qualifiers.length
    ? `+ (instr(terms, ?) > 0) * ${WHOLE_QUALIFIER_BONUS} - ${QUALIFIER_COST}`
    : '';
  const sql = `
    SELECT ${PLACE_COLUMNS}, max(score) ${adjustment} AS score
    FROM (
      SELECT place, score + ${WHOLE_NAME_BONUS} AS score FROM names WHERE key IN (?, ?)
      UNION ALL SELECT place, score FROM shortlists WHERE prefix = ?
      UNION ALL SELECT place, score FROM names
        WHERE key > ? AND key < coalesce((SELECT '' FROM shortlists WHERE prefix = ?), ?)
    ) CROSS JOIN places ON places.id = place CROSS JOIN localities ON localities.id = locality
    WHERE 1 ${'AND instr(terms, ?) '.repeat(qualifiers.length)}
    GROUP BY place ORDER BY score DESC, population DESC LIMIT ?`;
  return gazetteer.all(sql, [
    ...qualifiers.slice(-1).map((word) => ` ${word} `),
    ...[name, CODE_MARK + name, name, name, name, name + LAST_CHARACTER],
    ...qualifiers.map((word) => ` ${word}`),
    limit,
  ]);
}

async function spotAt(gazetteer: Gazetteer, { lat, lon }: Position): Promise<Place> {
  const { country, usState } = gazetteer.borders.locate(lat, lon);
  const near = await reverse(gazetteer, lat, lon);
  const degrees = (value: number): number => Number(Math.abs(value).toFixed(5));
  return {
    lat,
    lon,
    name: `${degrees(lat)}° ${lat < 0 ? 'S' : 'N'}, ${degrees(lon)}° ${lon < 0 ? 'W' : 'E'}`,
    city: near?.city ?? null,
    state: usState ? gazetteer.regions.get('us_state', usState).name : (near?.state ?? null),
    country: country && gazetteer.regions.get('country', country).name,
    countryCode: country,
    kind: 'coordinates',
    elevationM: null,
  };
}

/** Any number of closing words may be a qualifier: "santa fe", "santa fe nm", "santa fe new mexico". */
async function findByName(gazetteer: Gazetteer, text: string, limit: number): Promise<Place[]> {
  const words = foldWords(text);
  const matches: Match[] = [];
  for (let split = words.length; split >= Math.max(1, words.length - MAX_QUALIFIER_WORDS); split -= 1) {
    matches.push(...(await match(gazetteer, words.slice(0, split).join(''), words.slice(split), limit)));
  }
  matches.sort((a, b) => b.score - a.score);
  const distinct = new Map(matches.map((row) => [row.id, row]));
  return [...distinct.values()].slice(0, limit).map(gazetteer.toPlace);
}

export async function search(gazetteer: Gazetteer, text: string, limit: number): Promise<Place[]> {
  if (text.length > MAX_QUERY_LENGTH || limit < 1) return [];
  const position = parseCoordinates(text);
  if (position) return [await spotAt(gazetteer, position)];

  const bare = text.replace(ADDED_WORDS, ' ');
  // States are known by their English names only, and "Zermatt, Wallis" should still find Zermatt.
  for (const attempt of new Set([text, bare, text.split(',')[0], bare.split(',')[0]])) {
    const places = await findByName(gazetteer, attempt, limit);
    if (places.length > 0) return places;
  }
  return [];
}
