import {atom, getDefaultStore} from 'jotai';

export interface Toast {
  kind: 'success' | 'error' | 'notice';
  title: string;
  text?: string;
  onPress?(): void;
}

export const toastAtom = atom<Toast | null>(null);

/** The height of the focused screen's hero header, or 0. Toasts appear below it. */
export const heroHeightAtom = atom(0);

export const showToast = (toast: Toast): void => getDefaultStore().set(toastAtom, toast);
