import { createNodeStorage } from '@milestones/test/node/storage';
import fc from 'fast-check';
import { openAtlas } from './open-atlas';

let places;
beforeAll(async () => ({ places } = await openAtlas(createNodeStorage())));

const label = ({ name, state, countryCode }) => `${name}, ${countryCode === 'US' ? state : countryCode}`;

describe.each(
  Object.entries({
    'the likeliest of a name': {
      'Paris, FR': ['paris', 'par', ' PARIS '],
      'London, GB': ['l', 'lon'],
      'New York City, New York': ['new york', 'nyc'],
      'York, GB': ['york'],
      'Frankfurt am Main, DE': ['frankfurt'],
    },
    'whatever the accents and punctuation': {
      'Łódź, PL': ['lodz', 'ŁÓDŹ'],
      'Tromsø, NO': ['tromso'],
      'St. Louis, Missouri': ['St Louis', 'saint-louis'],
      "Coeur d'Alene, Idaho": ['coeur d’alene', 'Coeur d Alene'],
      'Fort Worth, Texas': ['ft. worth'],
    },
    'other names and scripts': {
      'Munich, DE': ['München', 'munchen', 'muenchen', 'Mu\u0308nchen'],
      'Tokyo, JP': ['東京'],
      'Seoul, KR': ['서울'],
      'Moscow, RU': ['москва', 'Москва, Россия'],
      'Cairo, EG': ['القاهرة'],
      'Athens, GR': ['ΑΘΗΝΑ'],
      'Mumbai, IN': ['मुंबई', 'bombay'],
      'Germany, DE': ['deutschland', 'allemagne'],
      'United Kingdom, GB': ['uk'],
    },
    'a later word': {
      'Mount Everest, NP': ['everest', 'mt everest'],
      'Tour Eiffel, FR': ['eiffel', 'eiffel tower'],
      'Rio de Janeiro, BR': ['janeiro'],
    },
    'with a qualifier': {
      'Paris, Texas': ['paris tx', 'Paris, Texas', 'paris tex', 'paris, tx, usa'],
      'Springfield, Illinois': ['Springfield, Illinois'],
      'Santa Fe, New Mexico': ['santa fe new mexico'],
      'Cambridge, Massachusetts': ['cambridge ma'],
      'London, CA': ['london ontario', 'london canada'],
      'Zermatt, CH': ['Zermatt, Wallis, Schweiz'],
      'Sydney, CA': ['sydney ns'],
      'Montréal, CA': ['montreal qc'],
    },
    'despite added words': {
      'Louvre, FR': ['the louvre'],
      'Denali, Alaska': ['Mt. Denali'],
      'Yosemite National Park, California': ['yosemite np'],
      'London Heathrow Airport, GB': ['LHR airport'],
      'Paris, FR': ['75001 Paris'],
      'Portland, Maine': ['Portland, ME 04101'],
    },
    'airports and regions': {
      'London Heathrow Airport, GB': ['lhr', 'EGLL', 'heathrow'],
      'John F Kennedy International Airport, New York': ['JFK'],
      'Colorado, Colorado': ['colorado'],
      'Mexico, MX': ['mexico'],
      'Madeira, PT': ['madeira'],
      'Palermo, IT': ['sicily'],
    },
  }),
)('finds %s', (_, cases) => {
  const queries = Object.entries(cases).flatMap(([place, texts]) => texts.map((text) => [text, place]));
  test.each(queries)('%s → %s', async (text, place) => {
    expect((await places.search(text, 1)).map(label)).toEqual([place]);
  });
});

test('a summit comes with its elevation', async () => {
  expect(await places.search('elbert', 1)).toMatchObject([{ kind: 'summit', elevationM: 4401 }]);
});

test('pasted coordinates are a result, on land and at sea', async () => {
  expect(await places.search('48.8584, 2.2945', 5)).toMatchObject([
    {
      kind: 'coordinates',
      name: '48.8584° N, 2.2945° E',
      lat: 48.8584,
      lon: 2.2945,
      city: 'Paris',
      country: 'France',
    },
  ]);
  expect(await places.search('40°30′S 20°W', 5)).toMatchObject([{ lat: -40.5, lon: -20, countryCode: null }]);
});

test.each(['', '  ', '%', '_', '"', "'", 'l_nd_n', 'am%dam', "x'; DROP TABLE places; --", 'a '.repeat(5000)])(
  'finds nothing for empty, wildcard-like or overlong text %#',
  async (text) => expect(await places.search(text, 5)).toEqual([]),
);

test('any text gives at most the limit, and no place twice', async () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ,]{1,6}$/));
  const property = fc.asyncProperty(text, fc.nat(20), async (query, limit) => {
    const found = await places.search(query, limit);
    expect(found.length).toBeLessThanOrEqual(limit);
    expect(new Set(found.map((place) => JSON.stringify(place))).size).toBe(found.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
