import type { NotificationMessage } from '@fanari/mobile/src/services/push/PushGateway';

const TRAY_ID = 'notification-tray';
const TRAY_STYLE = 'position: fixed; inset: 8px 8px auto; z-index: 10000; display: grid; gap: 8px';
const BANNER_STYLE = `
  display: grid; gap: 2px; padding: 12px 16px; border: 0; border-radius: 20px; cursor: pointer;
  text-align: left; font: 14px/19px system-ui, sans-serif; color: #fafafa; background: #2f2f35;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
`;

function createElement(tagName: string, style: string, text = ''): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

function createTray(): HTMLElement {
  const tray = createElement('section', TRAY_STYLE);
  tray.id = TRAY_ID;
  tray.ariaLabel = 'System notifications';
  document.getElementById('root')?.addEventListener('pointerdown', () => tray.replaceChildren());
  return document.body.appendChild(tray);
}

/** Draws the operating system's banner, outside the app. Touching the app dismisses it. */
export function showNotificationBanner(
  { title, body }: NotificationMessage,
  onTap: () => void,
): void {
  const banner = createElement('button', BANNER_STYLE);
  banner.append(
    createElement('small', 'opacity: 0.75', 'Fanari · now'),
    createElement('strong', '', title),
    createElement('span', '', body),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });

  (document.getElementById(TRAY_ID) ?? createTray()).prepend(banner);
}
