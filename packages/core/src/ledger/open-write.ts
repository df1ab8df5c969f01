import type { Fix } from '@milestones/protocol/fix';
import { markSchema } from '@milestones/protocol/marks';
import { fixId } from '../ids';
import { InputError } from '../input-error';
import { startOver } from '../replay/start-over';
import { readScope } from '../settings/account-settings';
import { inChunks } from '../storage/bulk';
import type { Write } from './ledger';
import { mergeFacts } from './merge-facts';
import { clearReconciliationState, reconcileOrigins } from './reconcile-origins';
import type { Stamps } from './stamps';
import { reapplyEdits, storeFixes, type Writing } from './store-fixes';
import { storeMarks } from './store-marks';
import { clearSupersededWrites } from './superseded-writes';
import { undoImport } from './undo-import';

export function openWrite(writing: Writing, stamps: Stamps): Write {
  const { db, stale, changed } = writing;
  return {
    db,
    stamp: () => stamps.next(),

    async addFixes(measurements, { source, track, importId }) {
      const { thresholdLatDeg, thresholdLonDeg, thresholdAltM } = await readScope(db);
      const stamp = stamps.next();
      // Under the held stamp, only the measurement can win.
      const offer = (fix: Fix, held: Fix): Fix =>
        held.deleted || source === 'manual' ? fix : { ...fix, stamp: held.stamp };
      let added = 0;
      for (const chunk of inChunks(measurements)) {
        // Field by field, since spreading a million objects takes seconds.
        const fixes = chunk.map((measured): Fix => ({
          id: fixId(measured.takenAt, measured.lat, measured.lon),
          lat: measured.lat,
          lon: measured.lon,
          takenAt: measured.takenAt,
          utcOffsetMin: measured.utcOffsetMin,
          sequence: measured.sequence,
          altitudeM: measured.altitudeM,
          accuracyM: measured.accuracyM,
          verticalAccuracyM: measured.verticalAccuracyM,
          speedMps: measured.speedMps,
          flight: measured.flight,
          source,
          track,
          importId,
          thresholdLatDeg,
          thresholdLonDeg,
          thresholdAltM,
          deleted: false,
          stamp,
        }));
        added += await storeFixes(writing, fixes, { queue: true, offer });
      }
      return added;
    },

    removeImport: (importId) => undoImport(writing, stamps, importId),

    async setMark(entity, id, field, value) {
      const mark = markSchema.safeParse({ entity, id, field, value, stamp: stamps.next() });
      if (!mark.success)
        throw new InputError(`That cannot be saved. ${mark.error.issues[0].message}.`, field);
      await storeMarks(writing, [mark.data], true);
    },

    merge: (facts, { queue, writtenAt = writing.queuedAt }) =>
      mergeFacts({ ...writing, queuedAt: writtenAt }, stamps, facts, queue),

    reconcileOrigins: () => reconcileOrigins(writing, stamps),

    async erase(options) {
      for (const table of ['fixes', 'marks'] as const) {
        const all = db.deleteFrom(table);
        const older =
          options &&
          all.where(({ or, eb }) =>
            or([eb('queued_at', 'is', null), eb('queued_at', '<=', options.keepWrittenAfter)]),
          );
        await (older ?? all).execute();
      }
      await clearSupersededWrites(db);
      await clearReconciliationState(db);
      // A fix that is kept may have lost the marks that corrected it.
      const edited = await db
        .selectFrom('fixes')
        .select('id')
        .where(({ or, eb }) => or([eb('uncorrected', 'is not', null), eb('verdict', 'is not', null)]))
        .execute();
      await reapplyEdits(
        writing,
        edited.map(({ id }) => id),
      );
      await startOver(db, stale, writing.borders);
      changed.facts = changed.erased = true;
    },
  };
}
