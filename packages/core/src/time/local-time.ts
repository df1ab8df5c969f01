export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date, "YYYY-MM-DD". */
export type LocalDate = string;

/** An instant, with the offset of the clocks where it happened. */
export interface LocalTime {
  takenAt: number;
  utcOffsetMin: number;
}

/** Days since 1970 on the local calendar. */
export const localDay = (takenAt: number, utcOffsetMin: number): number =>
  Math.floor((takenAt + utcOffsetMin * MINUTE_MS) / DAY_MS);

export const utcDay = (time: number): number => Math.floor(time / DAY_MS);

export const dateOfDay = (day: number): LocalDate => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const dayOfDate = (date: LocalDate): number => Date.parse(`${date}T00:00:00Z`) / DAY_MS;

export const localDate = (time: LocalTime): LocalDate => dateOfDay(localDay(time.takenAt, time.utcOffsetMin));
