import type { Files, PickedFile } from '@milestones/core/ports/files';

const fileOfBlob = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  close: () => Promise.resolve(),
});

/** Picks through the browser's own file dialog. */
export function createBrowserFiles(): Files {
  return {
    pick: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          multiple: true,
          hidden: true,
        });
        const finish = (): void => {
          resolve(Array.from(input.files ?? [], fileOfBlob));
          input.remove();
        };
        input.addEventListener('change', finish);
        input.addEventListener('cancel', finish);
        document.body.append(input);
        input.click();
      }),
  };
}
