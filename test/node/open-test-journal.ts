import type { Atlas } from '@milestones/atlas/atlas';
import type { Journal } from '@milestones/core/journal';
import { openJournal } from '@milestones/core/open-journal';
import type { Storage } from '@milestones/core/ports/storage';
import { createDevice, type Device, type DeviceSetup } from '../stand-ins/device';
import { createNodeStorage } from './storage';

export interface TestJournalOptions extends DeviceSetup {
  /** The database's file. It is in memory without one. */
  file?: string;
  /** The real atlas is opened without one. */
  atlas?: Atlas;
  /** Taken in place of new ones: those of an earlier journal, to start the same phone again. */
  ports?: Partial<Device & { storage: Storage }>;
}

export interface TestJournal extends Device {
  journal: Journal;
  storage: Storage;
}

export async function openTestJournal(options: TestJournalOptions = {}): Promise<TestJournal> {
  const ports = { ...createDevice(options), storage: createNodeStorage(options.file), ...options.ports };
  const journal = await openJournal(ports, options.atlas);
  ports.location.backgroundTask = (delivery) => journal.tracking.deliver(delivery);
  return { ...ports, journal };
}
