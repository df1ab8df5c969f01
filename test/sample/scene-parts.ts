/** Pieces of a landscape, as SVG, on a sheet of `WIDTH` by `HEIGHT`. */
export const WIDTH = 1200;
export const HEIGHT = 900;

export type Random = () => number;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export function blend(from: string, to: string, amount: number): string {
  const channel = (colour: string, index: number): number =>
    parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16);
  const mixed = (index: number): number =>
    Math.round(channel(from, index) * (1 - amount) + channel(to, index) * amount);
  return `#${times(3, (index) => mixed(index).toString(16).padStart(2, '0'))}`;
}

const stops = (colours: readonly string[]): string =>
  times(
    colours.length,
    (index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colours[index]}"/>`,
  );

/** A shape whose colour runs through `colours` from its top to its bottom. */
export function wash(path: string, ...colours: string[]): string {
  const id = `wash${colours.join('').replaceAll('#', '')}`;
  return `<linearGradient id="${id}" x2="0" y2="1">${stops(colours)}</linearGradient><path d="${path}" fill="url(#${id})"/>`;
}

export const band = (top: number, bottom: number): string => `M0 ${top}H${WIDTH}V${bottom}H0Z`;

export const sun = (x: number, y: number, colour: string): string =>
  `<radialGradient id="glow">${stops([`${colour}ee`, `${colour}66`, `${colour}22`, `${colour}00`])}</radialGradient>` +
  `<circle cx="${x}" cy="${y}" r="380" fill="url(#glow)"/><circle cx="${x}" cy="${y}" r="42" fill="#fffaf0"/>`;

const blurred = (amount: number, shapes: string): string =>
  `<filter id="blur${amount}" y="-50%" height="200%"><feGaussianBlur stdDeviation="${amount}"/></filter>` +
  `<g filter="url(#blur${amount})">${shapes}</g>`;

export const clouds = (random: Random, colour: string): string =>
  blurred(
    9,
    times(
      11,
      () =>
        `<ellipse cx="${random() * WIDTH}" cy="${90 + random() * 270}" rx="${90 + random() * 190}" ry="${5 + random() * 13}" fill="${colour}" opacity="${0.2 + random() * 0.35}"/>`,
    ),
  );

export const stars = (random: Random): string =>
  times(
    160,
    () =>
      `<circle cx="${random() * WIDTH}" cy="${random() * 520}" r="${0.6 + random() ** 3 * 1.8}" fill="#fff" opacity="${random()}"/>`,
  );

export function aurora(random: Random, hem: number): string {
  const phase = random() * 6;
  return blurred(
    5,
    times(100, (ray) => {
      const y = hem + 70 * Math.sin(ray / 15 + phase) + 26 * Math.sin(ray / 5.5 + 2 * phase);
      return wash(
        `M${ray * 12} ${y}h13l26 ${-130 - random() * 150}h-13Z`,
        '#9a5cf000',
        '#3fd0b044',
        '#6dffb0cc',
      );
    }),
  );
}

/** The heights of a skyline at 129 even steps, each halving of the step adding `roughness` of the last one's relief. */
export function crest(random: Random, level: number, relief: number, roughness: number): number[] {
  let heights = Array.from({ length: 5 }, () => level - random() * relief);
  for (let swing = relief; heights.length < 129; swing *= roughness) {
    heights = heights.flatMap((height, index, all) =>
      index === 0 ? [height] : [(height + all[index - 1]) / 2 + (random() - 0.5) * swing, height],
    );
  }
  return heights;
}

export const ridge = (heights: readonly number[], foot: number): string =>
  `M0 ${foot}${times(heights.length, (index) => `L${(index * WIDTH) / 128} ${Math.min(foot, heights[index])}`)}V${foot}Z`;

/** A mountain with a lit face and a shaded one. */
export function peak(
  random: Random,
  x: number,
  top: number,
  foot: number,
  colours: [lit: string, shade: string, haze: string],
): string {
  const edge = (spread: number, wander: number): string[] =>
    Array.from({ length: 14 }, (_, index) => {
      const drop = ((index + 1) / 14) * (foot - top);
      return `L${x + drop * spread + (random() - 0.5) * wander * Math.min(1, (index + 1) / 3)} ${top + drop}`;
    });
  const [left, spine, right] = [
    edge(-1 - random() * 0.5, 50),
    edge(random() * 0.5 - 0.2, 70),
    edge(1 + random() * 0.5, 50),
  ];
  const face = (from: string[]): string => `M${x} ${top}${from.join('')}${[...right].reverse().join('')}Z`;
  const [lit, shade, haze] = colours;
  return wash(face(left), lit, blend(lit, shade, 0.35), haze) + wash(face(spine), shade, shade, haze);
}

export const conifer = (x: number, foot: number, height: number, colour: string): string =>
  `<path fill="${colour}" d="${times(6, (tier) => {
    const half = height * (0.06 + tier * 0.03);
    return `M${x} ${foot - height * (1 - tier * 0.14)}l${half} ${height * 0.3}h${-2 * half}Z`;
  })}"/>`;

export function palm(random: Random, x: number, lean: number, height: number, colour: string): string {
  const [topX, topY] = [x + lean, HEIGHT - height];
  const trunk = `M${x - 13} ${HEIGHT}Q${x - 6} ${topY + height / 3} ${topX - 5} ${topY}h10Q${x + 10} ${topY + height / 3} ${x + 13} ${HEIGHT}Z`;
  const fronds = times(11, (frond) => {
    const angle = -0.35 + frond * 0.385 + random() * 0.15;
    const [reach, rise] = [Math.cos(angle) * 175, Math.sin(angle) * 165];
    return times(18, (leaf) => {
      const along = leaf / 17;
      const length = 14 + 34 * Math.sin(Math.PI * along);
      return `M${topX + reach * along - 6} ${topY - rise * along + 70 * along ** 2}h12l${reach / 14 - 6} ${length}Z`;
    });
  });
  return `<path fill="${colour}" d="${trunk}"/><path fill="${colour}" d="${fronds}"/>`;
}

export function mesa(random: Random, x: number, foot: number, height: number): string {
  const width = height * (0.35 + random() * 0.8);
  const scree = height * 0.42;
  return (
    `M${x - width / 2 - scree * 2} ${foot}l${scree * 1.3} ${-scree * 0.5}l${scree * 0.7} ${-scree * 0.5}l7 ${scree - height + 12}l14 -12` +
    `h${width * 0.5}l5 ${8 + random() * 22}h${width * 0.5 - 34}L${x + width / 2} ${foot - scree}l${scree * 0.8} ${scree * 0.55}L${x + width / 2 + scree * 2} ${foot}Z`
  );
}

/** A row of gabled houses and towers, some windows lit. */
export function waterfront(random: Random, foot: number, colour: string): string {
  return times(Math.ceil(WIDTH / 46), (house) => {
    const x = house * 46;
    const tower = random() < 0.14;
    const height = tower ? 150 + random() * 70 : 60 + random() * 60;
    const roof = tower ? 85 : random() * 34;
    const windows = times(Math.floor(height / 22) * 3, (pane) =>
      random() < 0.35 ? `M${x + 8 + (pane % 3) * 12} ${foot - 18 - Math.floor(pane / 3) * 22}h6v10h-6Z` : '',
    );
    return `<path fill="${blend(colour, '#000000', random() * 0.2)}" d="M${x} ${foot}v${-height}l23.5 ${-roof}l23.5 ${roof}V${foot}Z"/><path fill="#ffd98a" opacity=".85" d="${windows}"/>`;
  });
}

/** Draws `scene`, and under `shore` its reflection in water of a colour. */
export const mirrored = (random: Random, scene: string, shore: number, colour: string): string =>
  `<g id="above">${scene}</g><clipPath id="water"><path d="${band(shore, HEIGHT)}"/></clipPath>` +
  `<g clip-path="url(#water)"><use href="#above" transform="matrix(1 0 0 -1 0 ${2 * shore})"/></g>` +
  wash(band(shore, HEIGHT), `${colour}55`, `${colour}e6`) +
  times(
    90,
    () =>
      `<rect x="${random() * WIDTH - 60}" y="${shore + random() ** 2 * (HEIGHT - shore)}" width="${30 + random() * 150}" height="2" fill="#fff" opacity="${random() * 0.22}"/>`,
  );
