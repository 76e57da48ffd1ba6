import {atom, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useDismissKey} from './useDismissKey';

const overlayCountAtom = atom(0);

export const hasModalOverlayAtom = atom((get) => get(overlayCountAtom) > 0);

/** While the calling overlay is mounted, the dismiss key calls `onDismiss` and screen readers skip the screens under it. */
export function useModalOverlay(onDismiss: () => void): void {
  const setOverlayCount = useSetAtom(overlayCountAtom);
  useDismissKey(onDismiss);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}
