import type {ReactNode} from 'react';
import {deleteAllData} from '../../actions/deleteAllData';
import {ListCard} from '../../components/Card';
import {ActionRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useAppContext} from '../../hooks/useAppContext';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import type {Confirmation} from '../../services/Dialogs';

const CONFIRMATIONS: Confirmation[] = [
  {
    title: 'Delete all data?',
    message: 'This removes every goal, activity and setting from the app. Apple Health is not changed.',
    confirmLabel: 'Continue',
    isDestructive: true,
  },
  {
    title: 'This can’t be undone',
    message: 'Without a backup, there is no way to get your data back.',
    confirmLabel: 'Delete everything',
    isDestructive: true,
  },
];

export function DeleteAllSection(): ReactNode {
  const context = useAppContext();
  const {reportWrite} = useWriteFeedback();

  async function handlePress(): Promise<void> {
    for (const confirmation of CONFIRMATIONS) {
      if (!(await context.dialogs.confirmAction(confirmation))) return;
    }
    context.healthImporter.resetImports();
    await reportWrite(deleteAllData(context));
  }

  return (
    <Section>
      <ListCard>
        <ActionRow title="Delete all data" isDestructive onPress={() => void handlePress()} />
      </ListCard>
    </Section>
  );
}
