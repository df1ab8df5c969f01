/**
 * A mark is one field that the user can change by itself. Each has its own stamp and the later stamp wins,
 * so a note survives another phone's correction. Null is a mark's tombstone.
 */
import { z } from 'zod';
import { originSchema } from './fix';
import { LIMITS } from './limits';
import { stampSchema, type Stamp } from './stamp';
import {
  altitudeSchema,
  idSchema,
  latSchema,
  lonSchema,
  nameSchema,
  textSchema,
  thresholdAltSchema,
  thresholdDegSchema,
  timeSchema,
  trackSchema,
  utcOffsetSchema,
} from './values';

const home = z.object({ lat: latSchema, lon: lonSchema, label: nameSchema });

const dismissal = z.object({
  /** When it was made: a place added by hand after this is not covered. Undo restores it with the value. */
  stamp: stampSchema,
  /** Left unticked in an import, rather than deleted. */
  skipped: z.boolean(),
});

/** Every entity, with the value of each of its fields. An addition raises `FACTS_VERSION`. */
export const MARK_FIELDS = {
  settings: {
    home,
    thresholdLatDeg: thresholdDegSchema,
    thresholdLonDeg: thresholdDegSchema,
    thresholdAltM: thresholdAltSchema,
    units: z.enum(['metric', 'imperial']),
    countFlights: z.boolean(),
  },
  past_homes: {
    /** `until` is the last day on which it was home. */
    home: home.extend({ until: z.iso.date() }),
  },
  fix_edits: {
    verdict: z.enum(['count', 'never']),
    time: z.object({ takenAt: timeSchema, utcOffsetMin: utcOffsetSchema }),
    altitude: z.object({ altitudeM: altitudeSchema.nullable() }),
    placeName: nameSchema,
  },
  fix_origins: {
    /** An origin that also added `fixIds`, and that a merge replaced with an import. The app writes it, once. */
    origin: originSchema.extend({ fixIds: z.array(idSchema).min(1).max(LIMITS.fixIdsPerOrigin) }),
  },
  record_events: {
    note: textSchema(LIMITS.noteLength),
    /** Describes its fix and the stay around it, so that it holds even where that fix is gone. */
    dismissal: dismissal.extend({
      lat: latSchema,
      lon: lonSchema,
      altitudeM: altitudeSchema.nullable(),
      track: trackSchema,
      threshold: z.number().positive(),
      from: timeSchema,
      to: timeSchema,
      /** For a skip: every fix of its import is left out for this kind, so that no runner-up steps in. */
      wholeImport: z.boolean().optional(),
    }),
  },
  region_visits: {
    dismissal: dismissal.extend({ until: timeSchema }),
  },
  photo_refs: {
    /** `eventId` is set where the user attached the photo, and null where the fix was read from it. */
    photo: z.object({
      fixId: idSchema,
      eventId: idSchema.nullable(),
      takenAt: timeSchema.nullable(),
      lat: latSchema.nullable(),
      lon: lonSchema.nullable(),
      addedAt: timeSchema,
    }),
    thumbUrl: nameSchema,
  },
  trips: {
    /** Names whichever trip overlaps these times, since a trip's own ends move as fixes arrive. */
    title: z.object({ name: nameSchema, from: timeSchema, to: timeSchema }),
  },
  imports: {
    summary: z.object({
      source: z.enum(['photo', 'file']),
      label: nameSchema,
      importedAt: timeSchema,
      fixCount: z.int().min(0),
    }),
  },
} as const;

type Fields = typeof MARK_FIELDS;
export type Entity = keyof Fields;
export type Field<E extends Entity> = keyof Fields[E] & string;
export type MarkValue<E extends Entity, F extends Field<E>> = z.infer<Fields[E][F]>;

export type Mark = {
  [E in Entity]: {
    [F in Field<E>]: { entity: E; id: string; field: F; value: MarkValue<E, F> | null; stamp: Stamp };
  }[Field<E>];
}[Entity];

type Options = [z.ZodObject, ...z.ZodObject[]];

const marksOf = (entity: string, fields: Record<string, z.ZodType>): z.ZodDiscriminatedUnion =>
  z.discriminatedUnion(
    'field',
    Object.entries(fields).map(([field, value]): z.ZodObject =>
      z.object({
        entity: z.literal(entity),
        id: idSchema,
        field: z.literal(field),
        value: value.nullable(),
        stamp: stampSchema,
      }),
    ) as Options,
  );

const [first, ...rest] = Object.entries(MARK_FIELDS).map(([entity, fields]) => marksOf(entity, fields));

// Built from the same table as `Mark`, which the compiler cannot follow through `Object.entries`.
export const markSchema = z.discriminatedUnion('entity', [first, ...rest]) as z.ZodType as z.ZodType<Mark>;
