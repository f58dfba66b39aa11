import type { ReactElement } from 'react';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { Banner } from './Banner';

interface ErrorBannerProps {
  message: string | null | undefined;
}

/** Says why an action failed. Renders nothing without a `message`. */
export function ErrorBanner({ message }: ErrorBannerProps): ReactElement | null {
  return message ? <Banner tone="danger" icon={AlertCircle} message={message} /> : null;
}
