import {createRoot} from 'react-dom/client';
import type {Dialogs} from '../src/services/Dialogs';

interface DialogContent {
  title: string;
  message?: string;
  isDestructive?: boolean;
}

/** Resolves with the index of the pressed button. Escape selects the last one. */
function showDialog({title, message, isDestructive}: DialogContent, labels: string[]): Promise<number> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise(resolve => {
    function closeDialog(index: number): void {
      root.unmount();
      container.remove();
      resolve(index);
    }

    root.render(
      <dialog
        aria-label={title}
        ref={dialog => dialog?.showModal()}
        onCancel={() => closeDialog(labels.length - 1)}
      >
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        {labels.map((label, index) => (
          <button
            key={index}
            className={isDestructive && index === 0 ? 'destructive' : undefined}
            onClick={() => closeDialog(index)}
          >
            {label}
          </button>
        ))}
      </dialog>,
    );
  });
}

export const browserDialogs: Dialogs = {
  async confirmAction({confirmLabel, cancelLabel = 'Cancel', ...content}) {
    return (await showDialog(content, [confirmLabel, cancelLabel])) === 0;
  },
  async chooseOption({options, ...content}) {
    return options[await showDialog(content, [...options.map(option => option.label), 'Cancel'])];
  },
};
