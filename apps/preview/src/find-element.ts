/** An element of public/index.html. */
export function findElement<T extends HTMLElement = HTMLElement>(
  selector: string,
  page: Document = document,
): T {
  const element = page.querySelector<T>(selector);
  if (!element) throw new Error(`The page has no ${selector}.`);
  return element;
}
