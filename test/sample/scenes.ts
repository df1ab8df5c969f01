import type { Shot } from '../stand-ins/photo-library';
import { seededRandom } from '../stand-ins/randomness';
import {
  HEIGHT,
  WIDTH,
  aurora,
  band,
  blend,
  clouds,
  conifer,
  crest,
  mesa,
  mirrored,
  palm,
  peak,
  ridge,
  stars,
  sun,
  times,
  wash,
  waterfront,
  type Random,
} from './scene-parts';

interface Light {
  zenith: string;
  sky: string;
  haze: string;
  shade: string;
}

const LIGHTS: Light[] = [
  { zenith: '#27528f', sky: '#86b1d6', haze: '#fbe3bd', shade: '#12283c' },
  { zenith: '#2b2f6b', sky: '#c9688a', haze: '#ffc183', shade: '#1d1633' },
  { zenith: '#1f6fb8', sky: '#74b9e6', haze: '#e2f2f7', shade: '#10323f' },
  { zenith: '#3b5b8c', sky: '#e8a383', haze: '#ffe2a1', shade: '#26203a' },
];

type Scene = (random: Random, light: Light) => string;

const heavens: Scene = (random, { zenith, sky, haze }) =>
  wash(band(0, HEIGHT), zenith, sky, haze, haze) +
  sun(250 + random() * 700, 250 + random() * 150, haze) +
  clouds(random, haze);

const range = (random: Random, light: Light, foot: number): string =>
  times(5, (index) => {
    const x = [120, 1080, 330, 880, 600][index] + (random() - 0.5) * 160;
    const shade = blend(light.zenith, light.haze, 0.4 - index * 0.06);
    return peak(random, x, foot - 190 - index * 42 - random() * 50, foot, [
      blend('#ffffff', light.haze, 0.4),
      shade,
      blend(light.sky, light.haze, 0.4),
    ]);
  });

function woods(random: Random, level: number, foot: number, size: number, colour: string): string {
  const heights = crest(random, level, size * 0.7, 0.4).map((height) => Math.min(foot, height));
  const tree = (index: number): string =>
    conifer((index * WIDTH) / 128, heights[index] + 4, size * (0.5 + random() * 0.7), colour);
  return (
    wash(ridge(heights, foot), colour, colour) +
    times(129, (index) => (random() < 32 / size ? tree(index) : ''))
  );
}

const alpineLake: Scene = (random, light) =>
  mirrored(
    random,
    heavens(random, light) +
      range(random, light, 610) +
      woods(random, 606, 610, 44, blend(light.shade, '#1f5648', 0.5)),
    610,
    blend(light.shade, '#0e6f80', 0.6),
  );

const polarNight: Scene = (random) => {
  const light = { zenith: '#050b24', sky: '#0c2a4a', haze: '#2f7f86', shade: '#040a18' };
  const sky =
    wash(band(0, HEIGHT), light.zenith, light.sky, light.haze) +
    stars(random) +
    aurora(random, 250) +
    aurora(random, 400);
  const fells =
    wash(ridge(crest(random, 580, 130, 0.56), 620), '#bfe3e6', '#1c3f5c') +
    wash(ridge(crest(random, 620, 50, 0.5), 620), '#10263c', light.shade);
  return mirrored(random, sky + fells, 620, light.shade);
};

const ice: Scene = (random, light) =>
  mirrored(
    random,
    heavens(random, light) +
      range(random, light, 600) +
      times(4, () => wash(mesa(random, random() * WIDTH, 600, 50 + random() * 30), '#ffffff', '#9fd8ea')),
    600,
    '#0b3d5c',
  );

const desert: Scene = (random, light) =>
  heavens(random, light) +
  wash(ridge(crest(random, 590, 50, 0.5), 640), blend(light.sky, '#a8583c', 0.35), light.haze) +
  times(3, (index) =>
    wash(
      mesa(random, [1000, 200, 600][index] + (random() - 0.5) * 180, 640, 150 + index * 70),
      blend('#a63f22', light.haze, 0.36 - index * 0.16),
      '#cf7440',
    ),
  ) +
  times(3, (index) =>
    wash(
      ridge(crest(random, 640 + index * 110, 14 + index * 30, 0.3), HEIGHT),
      blend('#e08c4c', light.shade, index * 0.24),
      blend('#8f3a22', light.shade, index * 0.3),
    ),
  );

const lagoon: Scene = (random, light) =>
  mirrored(
    random,
    heavens(random, light) +
      wash(
        ridge(crest(random, 600, 150, 0.45), 560),
        blend(light.shade, light.sky, 0.45),
        blend(light.sky, light.haze, 0.5),
      ),
    560,
    '#0fa3a8',
  ) +
  wash(ridge(crest(random, 850, 70, 0.25), HEIGHT), '#f7e6c0', '#d2ab76') +
  palm(random, 200, 130, 560 + random() * 70, light.shade) +
  palm(random, 1050, -110, 430 + random() * 90, light.shade);

const harbour: Scene = (random, light) =>
  mirrored(
    random,
    heavens(random, light) +
      wash(ridge(crest(random, 520, 110, 0.45), 590), blend(light.zenith, light.haze, 0.55), light.haze) +
      waterfront(random, 590, blend(light.shade, light.sky, 0.25)),
    590,
    light.shade,
  );

const hills: Scene = (random, light) =>
  heavens(random, light) +
  times(4, (index) => {
    const colour = blend(
      blend(light.zenith, light.haze, 0.6),
      blend(light.shade, '#2c6b52', 0.55),
      index / 3.6,
    );
    return wash(
      ridge(crest(random, 480 + index * 75, 130, 0.5), HEIGHT),
      colour,
      blend(colour, light.haze, 0.55),
      light.haze,
    );
  }) +
  woods(random, 850, HEIGHT, 130, blend(light.shade, '#12382c', 0.5));

function sceneAt({ lat = 45, lon = 0, altitudeM = 300 }: Shot): Scene {
  const dry =
    (lat > 22 && lat < 39 && lon > -118 && lon < -107) || (lat > 15 && lat < 33 && lon > -12 && lon < 60);
  if (lat < -60 || lat > 74) return ice;
  if (lat > 63) return polarNight;
  if (dry || (lat < -19 && lat > -28 && altitudeM > 400)) return desert;
  if (altitudeM > 1900 || (Math.abs(lat) > 44 && altitudeM > 900) || lat < -43) return alpineLake;
  if (altitudeM > 150) return hills;
  return Math.abs(lat) < 26 ? lagoon : harbour;
}

/** An SVG landscape that suits the latitude and altitude of a shot, and is the same every time. */
export function drawScene(shot: Shot): string {
  const random = seededRandom(Math.round((shot.time ?? 0) / 1000 + (shot.lat ?? 0) * 1e4));
  const light = LIGHTS[Math.floor(random() * LIGHTS.length)];
  const scene = sceneAt(shot)(random, light).replace(/(\.\d\d)\d+/g, '$1');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">${scene}</svg>`;
}
