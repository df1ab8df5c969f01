import type { YearTotals } from '@milestones/core/year/year-review';

interface Figure {
  count: number;
  label: string;
}

const figure = (count: number, one: string, many: string): Figure => ({
  count,
  label: count === 1 ? one : many,
});

export const figuresOf = ({ countries, trips, daysAway, records }: YearTotals): Figure[] => [
  figure(countries, 'Country', 'Countries'),
  figure(trips, 'Trip', 'Trips'),
  figure(daysAway, 'Day away', 'Days away'),
  figure(records, 'Record', 'Records'),
];
