import type { SystemBrowser } from '../../src/adapters/types';

const POLL_INTERVAL_MS = 100;

/** Reading the address of a window that shows another origin throws. */
function readOwnOriginUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}

/** A popup plays the system browser, and returns to dev/public/sso.html. */
export function createPopupBrowser(): SystemBrowser {
  const returnUrl = `${window.location.origin}/sso.html`;
  return {
    returnUrl,
    async openAuthSession(url) {
      const popup = window.open(url, '_blank', 'popup,width=420,height=640');
      while (popup && !popup.closed) {
        const currentUrl = readOwnOriginUrl(popup);
        if (currentUrl?.startsWith(returnUrl)) {
          popup.close();
          return currentUrl;
        }
        await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return null;
    },
  };
}
