import {atom} from 'jotai';

export const isSideMenuOpenAtom = atom(false);
