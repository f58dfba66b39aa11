import { lazy, type ReactElement, Suspense } from 'react';
import type { CodeScannerProps } from '../types';

const CodeScanner = lazy(async () => ({ default: (await import('./CodeScanner')).CodeScanner }));

/**
 * react-native-vision-camera lists the cameras once, when it is imported. During launch Android's
 * CameraX may still be starting, and that list would stay empty until the process ends.
 */
export function LazyCodeScanner(props: CodeScannerProps): ReactElement {
  return (
    <Suspense>
      <CodeScanner {...props} />
    </Suspense>
  );
}
