import type { Draft, DraftOptions } from '@milestones/core/imports/imports';
import type { PhotoScope } from '@milestones/core/photos/photos';
import { canRead } from '@milestones/core/ports/photo-library';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Loaded } from '../components/loaded';
import { ImportFlow } from '../imports/import-flow';
import { useImport } from '../imports/use-import';
import type { ScreenProps } from '../navigation/routes';
import { useApp } from '../state/app';
import { useRead } from '../state/read';
import { LimitedAccessNote, ScanInvitation } from './photo-access';

export function ImportPhotosScreen({ route }: ScreenProps<'ImportPhotos'>): ReactElement {
  const { photos, ports } = useApp();
  const run = useImport();
  const access = useRead(['photo-access'], () => ports.photoLibrary.access());
  const catchUp = route.params?.catchUp;

  async function draft(scope: PhotoScope, options: DraftOptions): Promise<Draft | null> {
    if (access.data === 'undetermined') await ports.photoLibrary.request();
    const { data = 'denied' } = await access.refetch();
    return canRead(data) ? photos.draft(scope, options) : null;
  }

  const scan = (scope: PhotoScope): void => run.start((options) => draft(scope, options));
  const reviewNewPhotos = useEffectEvent(() => scan('new'));
  useEffect(() => {
    if (catchUp) reviewNewPhotos();
  }, [catchUp]);

  return (
    <ImportFlow
      title="Import from photos"
      run={run}
      notes={access.data === 'limited' && <LimitedAccessNote />}
    >
      <Loaded read={access}>
        {(data) => <ScanInvitation access={data} onScan={() => scan('library')} />}
      </Loaded>
    </ImportFlow>
  );
}
