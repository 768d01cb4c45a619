import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {deleteActivity, reassignActivity, setActivityHidden} from '../../actions/activities';
import {ListCard} from '../../components/Card';
import {ActionRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import type {Activity} from '../../domain/activity';
import {useAppContext} from '../../hooks/useAppContext';
import {useChooseGoal} from '../../hooks/useChooseGoal';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import type {Commit} from '../../store/AppStore';

const IMPORT_HINT =
  'Only the goal and the note of an imported workout can change. Hiding it leaves it in Apple Health.';

export function ActivityCommands({activity: {id, source, hidden, note}}: {activity: Activity}): ReactNode {
  const navigation = useNavigation();
  const context = useAppContext();
  const chooseGoal = useChooseGoal();
  const {runUndoableWrite} = useWriteFeedback();
  const isImported = source === 'health';

  async function handleReassign(): Promise<void> {
    const option = await chooseGoal('Reassign goal');
    if (option) {
      await runUndoableWrite(() => reassignActivity(context, id, option.value), `Moved to ${option.label}`);
    }
  }

  async function closeAfterWrite(startWrite: () => Promise<Commit>, message: string): Promise<void> {
    if (await runUndoableWrite(startWrite, message)) navigation.goBack();
  }

  return (
    <Section footer={isImported ? IMPORT_HINT : undefined}>
      <ListCard>
        <ActionRow title="Reassign goal" onPress={() => void handleReassign()} />
        <ActionRow
          title={note === null ? 'Add note' : 'Edit note'}
          onPress={() => navigation.navigate('NoteEditor', {activityId: id})}
        />
        {hidden && (
          <ActionRow
            title="Unhide"
            onPress={() =>
              void closeAfterWrite(() => setActivityHidden(context, id, false), 'Activity unhidden')
            }
          />
        )}
        {isImported && !hidden && (
          <ActionRow
            title="Hide"
            isDestructive
            onPress={() =>
              void closeAfterWrite(() => setActivityHidden(context, id, true), 'Activity hidden')
            }
          />
        )}
        {!isImported && (
          <ActionRow
            title="Delete"
            isDestructive
            onPress={() => void closeAfterWrite(() => deleteActivity(context, id), 'Activity deleted')}
          />
        )}
      </ListCard>
    </Section>
  );
}
