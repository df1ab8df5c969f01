import type { Shapes } from '@milestones/atlas/atlas';
import { openShapes } from '@milestones/atlas/open-shapes';
import { createExports } from './exports/create-exports';
import type { Exports } from './exports/exports';
import { createImports } from './imports/create-imports';
import type { Imports } from './imports/imports';
import { createPhotos } from './photos/create-photos';
import type { Photos } from './photos/photos';
import type { Files } from './ports/files';
import type { PhotoLibrary } from './ports/photo-library';
import type { Sharing } from './ports/sharing';
import type { ServicePorts, Services } from './services';

export interface ScreenPorts {
  files: Files;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
}

/** Everything that the screens use. */
export interface App extends Services {
  ports: ServicePorts & ScreenPorts;
  imports: Imports;
  photos: Photos;
  exports: Exports;
  shapes: Shapes;
}

/** Takes services that are open already, since the location task and the screens share one journal. */
export async function createApp(services: Services, screenPorts: ScreenPorts): Promise<App> {
  const ports = { ...services.ports, ...screenPorts };
  const imports = createImports(services);
  const photos = await createPhotos(services, imports, ports);
  return {
    ...services,
    ports,
    imports,
    photos,
    exports: createExports(services, ports),
    shapes: openShapes(ports.storage),
    async close() {
      await photos.close();
      await services.close();
    },
  };
}
