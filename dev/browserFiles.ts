import type {Files, PickedFile} from '../src/services/Files';

function createPickedFile(file: File): PickedFile {
  return {
    readByteCount: () => Promise.resolve(file.size),
    readText: async () => new TextDecoder('utf-8', {fatal: true}).decode(await file.arrayBuffer()),
    // The browser reads the original, so there is no copy.
    removeCopy: () => Promise.resolve(),
  };
}

/** Shares through a download, and picks through a file input. */
export function createBrowserFiles(): Files {
  return {
    shareTextFile({name, text}) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text]));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve('completed');
    },
    async pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.json,.txt';
      input.hidden = true;
      document.body.append(input);
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      const file = input.files?.[0];
      return file ? createPickedFile(file) : null;
    },
  };
}
