/**
 * Gives each photo that is a milestone a reference and a thumbnail, which then sync. It works from the milestones
 * as they stand, so it does not matter whether an import, a delete, a new home or another phone brought one about.
 */
import { sql } from 'kysely';
import { createPace } from '../imports/pace';
import type { Journal } from '../journal';
import { oneAtATime } from '../one-at-a-time';
import { canRead } from '../ports/photo-library';
import type { Database } from '../storage/schema';
import type { PhotoRef } from './cover';
import { findOriginal } from './originals';
import { addPhotoRef } from './photo-refs';
import type { PhotoPorts } from './photos';
import { sourcePhoto } from './source-photo';

const CURRENT_RECORD = 0;
const VISIT = 1;
const PAST_RECORD = 2;
/** Every write has the screens read again. */
const WRITTEN_AT_ONCE = 12;
/** A thumbnail of a cloud photo costs the whole original, and past records can number thousands. */
const PAST_DOWNLOADS_PER_OPENING = 25;

interface Wanted {
  fixId: string;
  urgency: number;
}

interface Made {
  ref: PhotoRef;
  thumbnail: Uint8Array;
}

/** A reference with no `addedAt` was stored by an Undo, and never had a thumbnail. */
async function milestonesWithoutPhoto(db: Database): Promise<Wanted[]> {
  const { rows } = await sql<Wanted>`
    with milestones (fix_id, urgency) as (
      select fix_id, ${CURRENT_RECORD} from (select fix_id, max(value) from record_events group by kind)
      union all select fix_id, ${VISIT} from region_visits
      union all select fix_id, ${VISIT} from crossings
      union all select fix_id, ${PAST_RECORD} from record_events
    )
    select fix_id as fixId, min(urgency) as urgency
    from milestones cross join fixes on fixes.id = fix_id
    where source = 'photo' and fix_id not in (
      select value ->> 'fixId' from marks
      where entity = 'photo_refs' and field = 'photo' and value ->> 'addedAt' > 0 and value ->> 'eventId' is null
    )
    group by fix_id order by 2, fix_id desc`.execute(db);
  return rows;
}

interface ThumbnailQueue {
  request(): void;
  /** Like `request`, but also tries the photos that were missing, out of reach or put off. */
  retry(): void;
  settled(): Promise<void>;
  close(): Promise<void>;
}

export function createThumbnailQueue(
  journal: Journal,
  { photoLibrary, thumbnails }: PhotoPorts,
): ThumbnailQueue {
  const { ledger } = journal;
  const { clock, errors } = journal.ports;
  const passedOver = new Set<string>();
  const closing = new AbortController();
  let downloads = 0;
  let working = Promise.resolve();

  async function make({ fixId, urgency }: Wanted): Promise<Made | null> {
    const ref = await sourcePhoto(ledger.db, fixId);
    const original = ref && (await findOriginal(ledger.db, photoLibrary, ref));
    if (!original) return null;
    const costly = urgency === PAST_RECORD && (await photoLibrary.readHeader(original.assetId)) === 'inCloud';
    if (costly && ++downloads > PAST_DOWNLOADS_PER_OPENING) return null;
    return {
      ref: { ...ref, addedAt: clock.now() },
      thumbnail: await photoLibrary.thumbnail(original.assetId),
    };
  }

  async function save(batch: readonly Made[]): Promise<void> {
    await ledger.write(async (write) => {
      for (const { ref, thumbnail } of batch) {
        // An undo or a wipe may have taken the fix while its picture was being made.
        const stillThere = (await sourcePhoto(write.db, ref.fixId))?.takenAt != null;
        if (stillThere) await addPhotoRef(write, thumbnails, ref, thumbnail);
      }
    });
  }

  const makeMissing = oneAtATime(async () => {
    if (!canRead(await photoLibrary.access())) return;
    const pace = createPace(clock, closing.signal);
    const batch: Made[] = [];
    for (const wanted of await milestonesWithoutPhoto(ledger.db)) {
      const key = `${wanted.fixId} ${wanted.urgency}`;
      if (passedOver.has(key)) continue;
      await pace();
      const made = await make(wanted).catch(() => null);
      if (made) batch.push(made);
      else passedOver.add(key);
      if (batch.length === WRITTEN_AT_ONCE) await save(batch.splice(0));
    }
    if (batch.length > 0) await save(batch);
  });

  function request(): void {
    working = makeMissing().catch((error: unknown) => {
      if (!closing.signal.aborted) errors.report(error);
    });
  }

  return {
    request,
    retry() {
      passedOver.clear();
      downloads = 0;
      request();
    },
    settled: () => working,
    close() {
      closing.abort();
      return working;
    },
  };
}
