import type { ReactElement } from 'react';

export function PreviewPage(): ReactElement {
  return <iframe title="Shiftproof" src={window.location.href} width={390} height={844} />;
}
