export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Option<Value> {
  label: string;
  value: Value;
}

interface Choice<Value> {
  title: string;
  message?: string;
  options: Option<Value>[];
}

export interface Dialogs {
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  /** Resolves with undefined when the user cancels. */
  chooseOption: <Value>(choice: Choice<Value>) => Promise<Option<Value> | undefined>;
}
