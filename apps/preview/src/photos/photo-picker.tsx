import { useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { FileButton } from '../panel/file-button';
import { ModalDialog } from '../system/modal-dialog';
import { addFiles, type BrowserPhotoLibrary, type Choosing } from './browser-photo-library';
import { LibraryPicture } from './library-picture';

const NEWEST_SHOWN = 300;

function OpenPicker({ library, choosing }: { library: BrowserPhotoLibrary; choosing: Choosing }): ReactNode {
  const { photos, selection } = useSnapshot(library.state);
  const [chosen, setChosen] = useState(choosing.purpose === 'allow' ? selection : []);
  const title = choosing.purpose === 'allow' ? 'Photos that the app may see' : 'Choose photos';

  const toggle = (id: string): void =>
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  async function addAndChoose(files: File[]): Promise<void> {
    const added = await addFiles(library, files);
    setChosen((earlier) => [...earlier, ...added.map(({ id }) => id)]);
  }

  return (
    <ModalDialog label={title} className="drawer photo-picker" onClose={() => choosing.finish(null)}>
      <header>
        <button onClick={() => choosing.finish(null)}>Cancel</button>
        <h2>{title}</h2>
        <button
          className="primary"
          onClick={() =>
            choosing.finish(chosen.flatMap((id) => photos.find((photo) => photo.id === id) ?? []))
          }
        >
          Done
        </button>
      </header>
      <FileButton
        label="Add from this computer"
        accept="image/*,.heic,.heif"
        multiple
        onFiles={(files) => void addAndChoose(files)}
      />
      <div className="photo-grid">
        {photos
          .slice(-NEWEST_SHOWN)
          .reverse()
          .map((photo) => (
            <label key={photo.id}>
              <LibraryPicture darkroom={library.darkroom} photo={photo} />
              <input type="checkbox" checked={chosen.includes(photo.id)} onChange={() => toggle(photo.id)} />
            </label>
          ))}
      </div>
    </ModalDialog>
  );
}

/** The system's picker, while the app has it open. */
export function PhotoPicker({ library }: { library: BrowserPhotoLibrary }): ReactNode {
  const { choosing } = useSnapshot(library.picker);
  return choosing && <OpenPicker library={library} choosing={choosing} />;
}
