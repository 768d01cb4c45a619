import type {ReactNode} from 'react';
import type {FileTaskState} from '../hooks/useFileTask';
import {AlertBanner} from './Banner';
import {ListCard} from './Card';
import {ProgressRow} from './ProgressRow';

/** Shows progress in place of `children`, which are the controls that start a task, and an error above them. */
export function FileTaskStatus({
  taskState,
  children,
}: {
  taskState: FileTaskState;
  children: ReactNode;
}): ReactNode {
  if (taskState && 'fraction' in taskState) {
    return (
      <ListCard>
        <ProgressRow label={taskState.progressLabel} fraction={taskState.fraction} />
      </ListCard>
    );
  }
  return (
    <>
      {taskState && <AlertBanner message={taskState.errorMessage} />}
      {children}
    </>
  );
}
