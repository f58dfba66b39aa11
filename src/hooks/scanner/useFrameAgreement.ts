import { useRef, useState } from 'react';
import type { Scan } from '../../adapters/types';

const REQUIRED_FRAME_COUNT = 3;

export interface FrameAgreement {
  handleFrame: (scans: Scan[]) => void;
  /** True while the camera sees different codes, of which none is taken. */
  hasSeveralCodes: boolean;
}

/** Calls `onAgreement` once, when consecutive frames hold the same code. One frame may misread. */
export function useFrameAgreement(onAgreement: (scan: Scan) => void): FrameAgreement {
  const [hasSeveralCodes, setHasSeveralCodes] = useState(false);
  const candidateRef = useRef({ value: '', frameCount: 0 });
  const hasAgreedRef = useRef(false);

  function handleFrame(scans: Scan[]): void {
    const scan = scans[0];
    if (!scan || hasAgreedRef.current) {
      return;
    }
    const isAmbiguous = scans.some(other => other.value !== scan.value);
    setHasSeveralCodes(isAmbiguous);
    const candidate = candidateRef.current;
    const previousCount = candidate.value === scan.value ? candidate.frameCount : 0;
    const frameCount = isAmbiguous ? 0 : previousCount + 1;
    candidateRef.current = { value: scan.value, frameCount };
    if (frameCount === REQUIRED_FRAME_COUNT) {
      hasAgreedRef.current = true;
      onAgreement(scan);
    }
  }

  return { handleFrame, hasSeveralCodes };
}
