import type {Files, ShareStatus, TextFile} from '../../src/services/Files';

/** With `pending`, the share never settles, as when the user cancels inside Print. */
type ShareOutcome = ShareStatus | 'pending' | Error;

/** The file's contents, null for a cancelled picker, or the picker's error. */
type PickOutcome = string | Uint8Array | null | Error;

export interface FakeFiles extends Files {
  /** The files of completed shares, oldest first. */
  sharedFiles: TextFile[];
  /** Defaults to `completed`. */
  setShareOutcome: (outcome: ShareOutcome) => void;
  /** Defaults to null. */
  setPickOutcome: (outcome: PickOutcome) => void;
  countTemporaryCopies: () => number;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: TextFile[] = [];
  let shareOutcome: ShareOutcome = 'completed';
  let pickOutcome: PickOutcome = null;
  let temporaryCopyCount = 0;

  return {
    async shareTextFile(file) {
      if (shareOutcome instanceof Error) throw shareOutcome;
      if (shareOutcome === 'pending') return new Promise<never>(() => undefined);
      if (shareOutcome === 'completed') sharedFiles.push(file);
      return shareOutcome;
    },
    async pickFile() {
      if (pickOutcome instanceof Error) throw pickOutcome;
      if (pickOutcome === null) return null;
      const bytes = typeof pickOutcome === 'string' ? new TextEncoder().encode(pickOutcome) : pickOutcome;
      temporaryCopyCount += 1;
      return {
        readByteCount: async () => bytes.length,
        readText: async () => new TextDecoder('utf-8', {fatal: true}).decode(bytes),
        async removeCopy() {
          temporaryCopyCount -= 1;
        },
      };
    },
    sharedFiles,
    setShareOutcome(outcome) {
      shareOutcome = outcome;
    },
    setPickOutcome(outcome) {
      pickOutcome = outcome;
    },
    countTemporaryCopies: () => temporaryCopyCount,
  };
}
