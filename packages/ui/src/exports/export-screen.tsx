import type { ExportFormat } from '@milestones/core/exports/exports';
import type { PickedFile } from '@milestones/core/ports/files';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../components/button';
import { ProgressBar } from '../components/progress-bar';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useLongTask } from '../state/long-task';
import { RestoreBackup } from './restore-backup';

const FOR_OTHER_APPS = [
  { format: 'gpx', title: 'GPX', detail: 'For GPS and hiking apps', icon: Route },
  { format: 'geojson', title: 'GeoJSON', detail: 'For mapping tools', icon: MapIcon },
  { format: 'csv', title: 'CSV', detail: 'For spreadsheets', icon: Table },
] as const;

export function ExportScreen(): ReactElement {
  const app = useApp();
  const task = useLongTask();
  const [{ files, done }, setPicked] = useState({ files: [] as PickedFile[], done: 0 });
  const share = useAction((format: ExportFormat) =>
    task.run((options) => app.exports.share(format, options)),
  );
  const choose = useAction(async () => setPicked({ files: await app.ports.files.pick(), done: 0 }));
  useEffect(() => () => files.forEach((file) => void file.close()), [files]);

  if (done < files.length)
    return (
      <RestoreBackup key={done} file={files[done]} onDone={() => setPicked({ files, done: done + 1 })} />
    );

  const progress = task.fraction !== null && task.fraction < 1 && (
    <>
      <Text variant="control">Writing the file</Text>
      <ProgressBar fraction={task.fraction} label="Writing the file" />
      <Button label="Cancel" variant="quiet" onPress={task.cancel} />
    </>
  );
  return (
    <Screen title="Backup and export" footer={progress}>
      <Section
        title="Backup"
        note="A backup needs no account. It is not encrypted, so keep it somewhere private."
      >
        <Row
          title="Save a backup"
          detail="Your whole history in one file, with notes, settings and small copies of photos"
          icon={Archive}
          tone="accent"
          onPress={() => share.run('backup')}
        />
        <Row
          title="Restore a backup"
          detail="Joins a backup with what is on this device"
          icon={ArchiveRestore}
          tone="accent"
          disabled={share.busy}
          onPress={choose.run}
        />
      </Section>
      <Section
        title="For other apps"
        note="Each holds your records with their notes, your first visits and every position that counts."
      >
        {FOR_OTHER_APPS.map(({ format, ...row }) => (
          <Row key={format} {...row} tone="accent" onPress={() => share.run(format)} />
        ))}
      </Section>
    </Screen>
  );
}
