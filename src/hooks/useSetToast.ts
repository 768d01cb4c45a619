import {createContext, type Dispatch, type SetStateAction} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

/** Replaces the current toast. Null dismisses it. */
type SetToast = Dispatch<SetStateAction<ToastContent | null>>;

export const ToastContext = createContext<SetToast | null>(null);

export function useSetToast(): SetToast {
  return useRequiredContext(ToastContext);
}
