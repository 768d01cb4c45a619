/**
 * `MIGRATIONS[n]` holds the statements that upgrade `user_version` n to n + 1. A released migration never
 * changes: append a new one, and commit a database of the new version to test/fixtures.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (
      id TEXT PRIMARY KEY,
      onboarded INTEGER NOT NULL,
      weekStartDay INTEGER NOT NULL,
      healthImportEnabled INTEGER NOT NULL,
      healthConnected INTEGER NOT NULL,
      lastImportAt INTEGER,
      lastImportAddedCount INTEGER NOT NULL,
      lastImportSkippedCount INTEGER NOT NULL,
      reminderOn INTEGER NOT NULL,
      reminderTime TEXT NOT NULL,
      excludedPlanDate TEXT,
      reviewDismissedOn TEXT,
      breakOfferEndDate TEXT,
      lastBackupAt INTEGER
    ) STRICT`,
    `CREATE TABLE goals (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      activityTypes TEXT NOT NULL,
      minMinutes INTEGER NOT NULL,
      idealMinutes INTEGER NOT NULL,
      perWeek INTEGER NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      deletedAt INTEGER,
      suggestionDismissedOn TEXT
    ) STRICT`,
    `CREATE TABLE goalWeekSnapshots (
      id TEXT PRIMARY KEY,
      goalId TEXT NOT NULL REFERENCES goals,
      weekStart TEXT NOT NULL,
      minMinutes INTEGER NOT NULL,
      idealMinutes INTEGER NOT NULL,
      perWeek INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE pauseIntervals (
      id TEXT PRIMARY KEY,
      goalId TEXT NOT NULL REFERENCES goals,
      startDate TEXT NOT NULL,
      endDate TEXT
    ) STRICT`,
    `CREATE TABLE activities (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL,
      customLabel TEXT,
      startAt INTEGER NOT NULL,
      durationMin INTEGER NOT NULL,
      goalId TEXT REFERENCES goals,
      note TEXT,
      source TEXT NOT NULL,
      hidden INTEGER NOT NULL,
      createdAt INTEGER NOT NULL,
      formerGoalId TEXT REFERENCES goals,
      distinctActivityIds TEXT NOT NULL,
      externalId TEXT,
      endAt INTEGER,
      sourceId TEXT,
      sourceName TEXT,
      duplicateOfId TEXT
    ) STRICT`,
    'CREATE INDEX activitiesByStartAt ON activities (startAt)',
    "CREATE INDEX manualActivitiesByCreatedAt ON activities (createdAt) WHERE source = 'manual'",
    "CREATE INDEX importedActivitiesByStartAt ON activities (startAt) WHERE source = 'health'",
    'CREATE INDEX activitiesByCustomLabel ON activities (customLabel) WHERE customLabel IS NOT NULL',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;
