import { DAY_MS } from '@milestones/core/time/local-time';
import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, curveStepAfter, line } from 'd3-shape';
import { clamp, type Box } from '../map/vector/camera';

/** `value` is in the units that the axis shows. */
interface Sample {
  time: number;
  value: number;
}

export interface Series {
  /** Steps hold their value until the next. Bars stand for one day each, and say nothing of the days between. */
  shape: 'steps' | 'bars';
  /** One or more, oldest first. */
  samples: readonly Sample[];
  /** The time axis reaches at least this far each way. */
  from?: number;
  to: number;
  /** The least span of the value axis, which keeps a flat line off the edge and its labels apart. */
  leastSpan: number;
  /** What the measure cannot go beyond, such as the poles. */
  limits?: readonly [min: number, max: number];
  fromZero?: boolean;
  /** The steps lead down, as they do to the south, and so hang from the top. */
  descends?: boolean;
}

interface Mark {
  index: number;
  x: number;
  y: number;
}

export interface Plot {
  at(index: number): Mark;
  /** SVG path data, of a length bound by the plot's width however many samples there are. */
  line: string;
  area: string;
  /** The samples that stand out: steps with room for a dot, or the tallest bar of each column. */
  marks: Mark[];
  barWidth: number;
  valueTicks: { value: number; y: number }[];
  timeTicks: { time: number; x: number }[];
}

const LEAST_TIME_SPAN = 8 * DAY_MS;
const DOT_GAP = 9;
const BAR_PITCH = 3;
/** With more steps than this, dots all the way up each rise would only blur it. */
const FEW_STEPS = 24;

function valueDomain({
  samples,
  leastSpan,
  limits = [-Infinity, Infinity],
  fromZero,
}: Series): [number, number] {
  let low = fromZero ? 0 : Infinity;
  let high = fromZero ? leastSpan : -Infinity;
  for (const { value } of samples) {
    low = Math.min(low, value);
    high = Math.max(high, value);
  }
  const spare = Math.max((high - low) * 0.04, (leastSpan - (high - low)) / 2);
  const [from, to] = scaleLinear([fromZero && low === 0 ? 0 : low - spare, high + spare], [0, 1])
    .nice(6)
    .domain();
  // One day by the Dead Sea should not give a whole band of the chart to what is below sea level.
  return [Math.max(limits[0], fromZero && low < 0 ? low - spare : from), Math.min(limits[1], to)];
}

export function valueTicksOf(series: Series): number[] {
  const scale = scaleLinear(valueDomain(series), [0, 1]);
  const ticks = scale.ticks(4);
  return ticks.length > 6 ? scale.ticks(3) : ticks;
}

function timeDomain({ samples, from = Infinity, to }: Series): [number, number] {
  const first = samples[0].time;
  const end = Math.max(to, samples[samples.length - 1].time);
  const start = Math.min(from, first - Math.max(DAY_MS / 2, (end - first) * 0.02));
  return [start, Math.max(end, start + LEAST_TIME_SPAN)];
}

/** The best mark of each column of the screen. */
function thin(marks: readonly Mark[], better: (mark: Mark, than: Mark) => boolean): Mark[] {
  const kept: Mark[] = [];
  for (const mark of marks) {
    const last = kept[kept.length - 1];
    if (!last || Math.round(last.x) !== Math.round(mark.x)) kept.push(mark);
    else if (better(mark, last)) kept[kept.length - 1] = mark;
  }
  return kept;
}

/** Works back from the newest, which always gets its dot. */
function spaced(marks: readonly Mark[]): Mark[] {
  return marks.reduceRight<Mark[]>(
    (kept, mark) =>
      kept[0] && Math.hypot(kept[0].x - mark.x, kept[0].y - mark.y) < DOT_GAP ? kept : [mark, ...kept],
    [],
  );
}

/** Lays a series out in a box. `timeLabelWidth` is the room that each label of the time axis needs. */
export function plot(series: Series, box: Box, timeLabelWidth: number): Plot {
  const time = scaleUtc(timeDomain(series), [box.left, box.right]);
  const value = scaleLinear(valueDomain(series), [box.bottom, box.top]);
  const dayWidth = time(DAY_MS) - time(0);
  // Bars thinner than this would shimmer, so several days share one.
  const pitch = series.shape === 'bars' && dayWidth < BAR_PITCH ? BAR_PITCH : 0;
  const all = series.samples.map((sample, index) => {
    const x = time(sample.time);
    return { index, x: pitch ? x + ((box.right - x) % pitch) : x, y: value(sample.value) };
  });

  const room = Math.max(1, Math.floor((box.right - box.left) / timeLabelWidth));
  const times = time.ticks(Math.min(room, 8));
  const every = Math.ceil(times.length / room);
  // Where some have to go, a New Year stays, since it alone names the year.
  const newYear = times.findIndex((date) => date.getUTCMonth() === 0);
  const timeTicks = times
    .filter((_, index) => (index - Math.max(0, newYear)) % every === 0)
    .map((date) => ({ time: date.getTime(), x: time(date) }))
    // Ticks every other day meet on the 31st and the 1st.
    .filter(({ x }, index, ticks) => !ticks[index + 1] || ticks[index + 1].x - x > timeLabelWidth * 0.75);
  const frame = {
    at: (index: number): Mark => all[index],
    barWidth: clamp(dayWidth * 0.7, 2, 12),
    valueTicks: valueTicksOf(series).map((tick) => ({ value: tick, y: value(tick) })),
    timeTicks,
  };

  if (series.shape === 'bars') {
    const base = value(0);
    const marks = thin(all, (mark, than) => mark.y < than.y);
    // A day at sea level still shows, as a stub.
    const bars = marks.map(
      ({ x, y }) => `M${x.toFixed(1)},${(base + 0.75).toFixed(1)}V${(y - 0.75).toFixed(1)}`,
    );
    return { ...frame, marks, line: bars.join(''), area: '' };
  }

  const columns = thin(all, () => true);
  const corners = [all[0], ...columns, { x: box.right, y: all[all.length - 1].y }].map(
    ({ x, y }): [number, number] => [x, y],
  );
  const under = area()
    .y0(series.descends ? box.top : box.bottom)
    .curve(curveStepAfter);
  return {
    ...frame,
    marks: spaced(all.length <= FEW_STEPS ? all : columns),
    line: line().curve(curveStepAfter)(corners) ?? '',
    area: under(corners) ?? '',
  };
}

/** The sample that a finger means. It aims across better than up, since it hides what lies under it. */
export function sampleAt({ marks }: Plot, x: number, y: number): number {
  const miss = (mark: Mark): number => Math.hypot(mark.x - x, (mark.y - y) / 4);
  return marks.reduce((best, mark) => (miss(mark) <= miss(best) ? mark : best)).index;
}
