import { Linking } from 'react-native';
import type { LinkSource } from '../types';

/** Call it while the bundle loads: a link can reach a process that has no screen mounted yet. */
export function createLinkSource(): LinkSource {
  let listener: ((url: string) => void) | null = null;
  let pendingUrl: string | null = null;
  let launchUrl: string | null = null;

  function deliverUrl(url: string): void {
    pendingUrl = listener ? null : url;
    listener?.(url);
  }

  // Android can start a new activity in a live process, which sends no event, so each subscriber
  // asks for the launch URL again.
  async function deliverLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && url !== launchUrl) {
      launchUrl = url;
      deliverUrl(url);
    }
  }

  Linking.addEventListener('url', ({ url }) => deliverUrl(url));

  return {
    onOpen(onOpen) {
      listener = onOpen;
      if (pendingUrl) {
        deliverUrl(pendingUrl);
      }
      deliverLaunchUrl().catch(console.error);
      return () => {
        listener = null;
      };
    },
  };
}
