import { sendRequest } from '../../src/services/api/transport';
import { clearAccount, type Runtime } from '../../src/store/runtime';
import { serverChanged, signedIn } from '../../src/store/slices/account';
import { siteSelected } from '../../src/store/slices/workspace';
import type { Schemas } from '../../src/types/api';
import type { SimulatedDevice } from '../standIns/simulatedDevice';

/** What the control panel and Playwright can do to the running preview. */
export interface PreviewControls {
  device: SimulatedDevice;
  setServerUrl(serverUrl: string): void;
  /** Skips the Sign in screen, and the site picker too when `site` is given. */
  signIn(login: Schemas['LoginRequest'], site?: { orgId: string; siteId: string }): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createPreviewControls(runtime: Runtime, device: SimulatedDevice): PreviewControls {
  const { store, adapters, persistor } = runtime;
  return {
    device,
    setServerUrl: serverUrl => store.dispatch(serverChanged(serverUrl)),
    async signIn(login, site) {
      const { serverUrl } = store.getState().account;
      const { me, ...tokens } = await sendRequest<Schemas['SignInResponse']>({
        baseURL: serverUrl,
        method: 'POST',
        url: '/auth/login',
        data: login,
      });
      clearAccount(store, null);
      await adapters.tokenStore.save({ ...tokens, serverUrl, userId: me.id });
      store.dispatch(signedIn(me));
      if (site) {
        store.dispatch(siteSelected(site));
      }
      await persistor.flush();
    },
  };
}
