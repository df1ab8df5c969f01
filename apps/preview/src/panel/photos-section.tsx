import type { Clock } from '@milestones/core/ports/clock';
import { samplePhotos } from '@milestones/test/sample/sample-photos';
import type { DragEvent, ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { addFiles, type BrowserPhotoLibrary } from '../photos/browser-photo-library';
import { LibraryPicture } from '../photos/library-picture';
import { FileButton } from './file-button';
import { Section } from './section';
import { useTask } from './use-task';

const NEWEST_SHOWN = 6;

const counted = (count: number): string => (count === 1 ? '1 photo' : `${count} photos`);

export function PhotosSection({ library, clock }: { library: BrowserPhotoLibrary; clock: Clock }): ReactNode {
  const { photos } = useSnapshot(library.state);
  const task = useTask();

  const add = (files: File[]): void =>
    task.run(async () => `Added ${counted((await addFiles(library, files)).length)}.`);

  async function addSamples(): Promise<string> {
    const names = new Set(photos.map(({ name }) => name));
    const added = library.add(samplePhotos(clock.now()).filter(({ name }) => !names.has(name)));
    return `Added ${counted(added.length)}.`;
  }

  async function empty(): Promise<string> {
    library.remove();
    return 'Emptied the library.';
  }

  function drop(event: DragEvent): void {
    event.preventDefault();
    add([...event.dataTransfer.files]);
  }

  return (
    <div onDragOver={(event) => event.preventDefault()} onDrop={drop}>
      <Section title="Photo library" hint="The phone’s photos, which the app can import and attach.">
        <div className="photo-drop">
          {photos.length > 0 && (
            <div className="photo-grid">
              {photos.slice(-NEWEST_SHOWN).map((photo) => (
                <LibraryPicture key={photo.id} darkroom={library.darkroom} photo={photo} />
              ))}
            </div>
          )}
          <p className="muted">{counted(photos.length)}. Drop JPEG or HEIC files here.</p>
        </div>
        <div className="row">
          <FileButton label="Add photos" accept="image/*,.heic,.heif" multiple onFiles={add} />
          <button onClick={() => task.run(addSamples)}>Add samples</button>
          <button disabled={photos.length === 0} onClick={() => task.run(empty)}>
            Empty
          </button>
        </div>
        {task.outcome}
      </Section>
    </div>
  );
}
