import { Linking } from 'react-native';
import type { LinkSource } from '../types';

export function createLinkSource(): LinkSource {
  let reportedLaunchUrl: string | null = null;
  return {
    onOpen(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      // Android can start a new activity in a live process, which sends no event, so each
      // subscriber asks again.
      Linking.getInitialURL().then(url => {
        if (isSubscribed && url && url !== reportedLaunchUrl) {
          reportedLaunchUrl = url;
          listener(url);
        }
      }, console.error);
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
