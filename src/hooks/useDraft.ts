import isEqual from 'lodash/isEqual';
import {useState} from 'react';

interface DraftState<Draft> {
  draft: Draft;
  isDirty: boolean;
  updateDraft: (values: Partial<Draft>) => void;
}

/** The contents of a form. `initialDraft` is read on the first render only. */
export function useDraft<Draft extends object>(initialDraft: Draft): DraftState<Draft> {
  const [firstDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    isDirty: !isEqual(draft, firstDraft),
    updateDraft: values => setDraft(current => ({...current, ...values})),
  };
}
