import {atom, getDefaultStore} from 'jotai';

export interface Toast {
  kind: 'success' | 'error' | 'notice';
  title: string;
  text?: string;
  onPress?(): void;
}

export const toastAtom = atom<Toast | null>(null);

export const showToast = (toast: Toast): void => getDefaultStore().set(toastAtom, toast);
