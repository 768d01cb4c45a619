import type {BackupTableName} from './backup';

export interface RowLocation {
  tableName: BackupTableName;
  rowIndex: number;
}

/** The reason why a file cannot be restored. */
export type BackupProblem =
  | {cause: 'tooLarge' | 'unreadable' | 'empty' | 'notBackup' | 'invalidJson' | 'newerVersion'}
  | {cause: 'invalidHeader'}
  | {cause: 'invalidTable'; tableName: BackupTableName}
  | (RowLocation & {cause: 'invalidRow' | 'duplicateId' | 'missingGoal' | 'overlappingPause'})
  | (RowLocation & {cause: 'invalidValue'; column: string; value: unknown});

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Backup rejected with cause ${problem.cause}`, options);
    this.problem = problem;
  }
}
