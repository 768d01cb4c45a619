import {type ReactNode, useEffect, useState} from 'react';
import {useServices} from '../hooks/useServices';
import {type ToastContent, ToastContext} from '../hooks/useSetToast';
import {Toast} from './Toast';

const TOAST_DURATION_MS = 6000;

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const {accessibility} = useServices();
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    accessibility.announceMessage(toast.message);

    async function expireToast(): Promise<void> {
      // Reaching Undo takes longer with VoiceOver, so there the toast stays until it is dismissed.
      if (await accessibility.isScreenReaderEnabled()) return;
      setToast(current => (current === toast ? null : current));
    }
    const timer = setTimeout(() => void expireToast(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [accessibility, toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
