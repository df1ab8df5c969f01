import type { PastImport } from '@milestones/core/imports/imports';
import { zoneOffsetMin } from '@milestones/core/time/zones';
import FileInput from 'lucide-react-native/icons/file-input';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { Loaded } from '../components/loaded';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { useNav } from '../navigation/routes';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';
import { SkippedSection } from './skipped-items';
import { useUndoImport } from './use-undo-import';

function ImportRow({ past, onUndo }: { past: PastImport; onUndo: (importId: string) => void }): ReactElement {
  const { id, source, label, importedAt, fixCount } = past;
  const { clock } = useApp().ports;
  const format = useFormat();
  const when = format.dateTime({
    takenAt: importedAt,
    utcOffsetMin: zoneOffsetMin(clock.timeZone(), importedAt),
  });
  return (
    <Row
      icon={source === 'photo' ? Images : FileInput}
      title={label}
      detail={`${format.count(fixCount, source === 'photo' ? 'photo' : 'position')}\n${when}`}
      trailing={
        <Button
          label="Undo"
          spokenLabel={`Undo import of ${label}`}
          variant="quiet"
          onPress={() => onUndo(id)}
        />
      }
    />
  );
}

export function PastImportsScreen(): ReactElement {
  const navigation = useNav();
  const imports = useRead(['past-imports'], (app) => app.imports.past(), { follows: 'facts' });
  const { undo, sheet } = useUndoImport();
  return (
    <Screen title="Past imports">
      <Loaded read={imports}>
        {(past) =>
          past.length > 0 ? (
            <Section note="Undoing an import removes only the positions that it added.">
              {past.map((each) => (
                <ImportRow key={each.id} past={each} onUndo={undo} />
              ))}
            </Section>
          ) : (
            <EmptyState
              icon={FileInput}
              title="No imports yet"
              message="Each import is listed here, and can be undone at any time."
            >
              <Button label="Import from photos" onPress={() => navigation.navigate('ImportPhotos')} />
              <Button
                label="Import from files"
                variant="secondary"
                onPress={() => navigation.navigate('ImportFiles')}
              />
            </EmptyState>
          )
        }
      </Loaded>
      <SkippedSection />
      {sheet}
    </Screen>
  );
}
