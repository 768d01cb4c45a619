import type {Dialogs} from '../../src/services/Dialogs';

interface OpenDialog {
  title: string;
  message: string | undefined;
  labels: string[];
}

export interface FakeDialogs extends Dialogs {
  getOpenDialog: () => OpenDialog | undefined;
  pressButton: (label: string) => void;
}

/** Like the system's dialogs, each stays open until one of its buttons is pressed. */
export function createFakeDialogs(): FakeDialogs {
  let current: {dialog: OpenDialog; resolve: (index: number) => void} | undefined;

  function showDialog(dialog: OpenDialog): Promise<number> {
    return new Promise(resolve => {
      current = {dialog, resolve};
    });
  }

  return {
    async confirmAction({title, message, confirmLabel, cancelLabel = 'Cancel'}) {
      return (await showDialog({title, message, labels: [confirmLabel, cancelLabel]})) === 0;
    },
    async chooseOption({title, message, options}) {
      return options[
        await showDialog({title, message, labels: [...options.map(({label}) => label), 'Cancel']})
      ];
    },
    getOpenDialog: () => current?.dialog,
    pressButton(label) {
      if (!current?.dialog.labels.includes(label)) {
        throw new Error(`No open dialog has a button with label "${label}"`);
      }
      current.resolve(current.dialog.labels.indexOf(label));
      current = undefined;
    },
  };
}
