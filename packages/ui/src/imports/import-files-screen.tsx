import { isBackup } from '@milestones/core/backup/is-backup';
import { fileSource } from '@milestones/core/imports/files/file-source';
import type { PickedFile } from '@milestones/core/ports/files';
import FileInput from 'lucide-react-native/icons/file-input';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../components/button';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { RestoreBackup } from '../exports/restore-backup';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { ImportFlow } from './import-flow';
import { useImport } from './use-import';

const TIMELINE_STEPS = {
  'On an iPhone':
    'In Google Maps, tap your picture, then Settings › Location & privacy › Export Timeline data, and save it to Files.',
  'On Android':
    'In the phone’s Settings, open Location › Location services › Timeline › Export Timeline data.',
  'From Google Takeout':
    'Older histories are in a Takeout archive. Choose the zip as it is: there is no need to unpack it.',
};

export function ImportFilesScreen(): ReactElement {
  const { imports, ports } = useApp();
  const run = useImport();
  const [backup, setBackup] = useState<PickedFile | null>(null);
  useEffect(() => () => void backup?.close(), [backup]);

  const choose = useAction(async () => {
    const files = await ports.files.pick();
    if (files.length === 0) return;
    // If it cannot be read at all, the import says so.
    if (files.length === 1 && (await isBackup(files[0]).catch(() => false))) return setBackup(files[0]);
    const closeAll = (): Promise<unknown> => Promise.allSettled(files.map((file) => file.close()));
    run.start((options) => imports.draft(fileSource(files), options).finally(() => void closeAll()));
  });

  if (backup) return <RestoreBackup file={backup} onDone={() => setBackup(null)} />;
  const footer = <Button label="Choose files" icon={FileInput} busy={choose.busy} onPress={choose.run} />;
  return (
    <ImportFlow title="Import from files" run={run} footer={footer}>
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant="heading">
          Bring your past travels in
        </Text>
        <Text tone="muted">
          Files are read on this device, and you see what they add before anything is imported. Countries that
          you only flew over don’t count.
        </Text>
      </Stack>
      <Section title="Your Google Timeline">
        {Object.entries(TIMELINE_STEPS).map(([where, how]) => (
          <Row key={where} title={where} detail={how} />
        ))}
      </Section>
      <Section title="Other apps and devices">
        <Row
          title="GPX, KML, KMZ, GeoJSON, CSV, OwnTracks"
          detail="As many as you like at once, or a zip of them."
        />
        <Row title="A backup of this app" detail="Choose it by itself to restore it." />
      </Section>
    </ImportFlow>
  );
}
