import { createApp, type App } from '@milestones/core/app';
import type { Storage } from '@milestones/core/ports/storage';
import type { Thumbnails } from '@milestones/core/ports/thumbnails';
import { openServices } from '@milestones/core/services';
import { createDevice, type Device } from '../stand-ins/device';
import { createFilesStandIn, type FilesStandIn } from '../stand-ins/files';
import { createPhotoLibrary, type PhotoLibraryStandIn } from '../stand-ins/photo-library';
import { createSharing, type SharingStandIn } from '../stand-ins/sharing';
import { createThumbnails } from '../stand-ins/thumbnails';
import { createWidgets, type WidgetsStandIn } from '../stand-ins/widgets';
import type { TestJournalOptions } from './open-test-journal';
import { createNodeStorage } from './storage';

interface TestPorts extends Device {
  files: FilesStandIn;
  photoLibrary: PhotoLibraryStandIn;
  sharing: SharingStandIn;
  storage: Storage;
  thumbnails: Thumbnails;
  widgets: WidgetsStandIn;
}

export interface TestAppOptions extends TestJournalOptions {
  /** The app is local-only without one. */
  serverUrl?: string;
  ports?: Partial<TestPorts>;
}

export interface TestApp extends TestPorts {
  app: App;
}

export async function openTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const ports: TestPorts = {
    ...createDevice(options),
    files: createFilesStandIn(),
    photoLibrary: createPhotoLibrary(),
    sharing: createSharing(),
    storage: createNodeStorage(options.file),
    thumbnails: createThumbnails(),
    widgets: createWidgets(),
    ...options.ports,
  };
  const services = await openServices(
    ports,
    { serverUrl: options.serverUrl ?? null, allowHttp: true },
    options.atlas,
  );
  ports.location.backgroundTask = (delivery) => services.tracking.deliver(delivery);
  return { ...ports, app: await createApp(services, ports) };
}
