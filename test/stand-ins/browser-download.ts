/** What a browser has for a share sheet. */
export function download(file: File): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  }).click();
}
