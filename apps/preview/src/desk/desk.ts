/**
 * A wide window shows a desk: the phone in a frame of its own, so that the app measures a phone-sized window and its
 * modals stay inside it, and a slot into which that phone draws its control panel.
 */
import { fetchAddresses } from '../fetch-addresses';
import { findElement } from '../find-element';

const SCREEN = 'screen';
const SECOND_DESK = 'second-desk';

const wideWindow = matchMedia('(min-width: 900px)');

export const isFramed = (): boolean => window.name === SCREEN;

export function needsDesk(): boolean {
  if (isFramed()) return false;
  if (window.name === SECOND_DESK) return true;
  wideWindow.addEventListener('change', () => location.reload());
  return wideWindow.matches;
}

/** Takes the slot over from the panel that was there before the phone restarted. */
export function claimPanelSlot(): HTMLElement {
  const container = parent.document.createElement('div');
  findElement('#panel-slot', parent.document).replaceChildren(container);
  // Its buttons die with this page, a moment before the next one's arrive.
  addEventListener('pagehide', ({ persisted }) => (container.inert = !persisted));
  return container;
}

async function createSecondDesk(): Promise<HTMLIFrameElement> {
  const address = new URL('/', location.href);
  address.port = String((await fetchAddresses()).secondPort);
  return Object.assign(document.createElement('iframe'), {
    name: SECOND_DESK,
    className: SECOND_DESK,
    title: 'Second device',
    src: address.href,
  });
}

export async function showDesk(): Promise<void> {
  document.body.replaceChildren(findElement<HTMLTemplateElement>('#desk').content);
  const desk = findElement('.desk');
  if (window.name === SECOND_DESK) return desk.classList.add('guest');

  const toggle = findElement<HTMLInputElement>('#second-device');
  const secondDesk = await createSecondDesk();
  function applyToggle(): void {
    sessionStorage.setItem(SECOND_DESK, String(toggle.checked));
    if (toggle.checked) desk.append(secondDesk);
    else secondDesk.remove();
  }
  toggle.checked = sessionStorage.getItem(SECOND_DESK) === 'true';
  toggle.addEventListener('change', applyToggle);
  applyToggle();
}
