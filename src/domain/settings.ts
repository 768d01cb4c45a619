import {z} from 'zod';
import {instantSchema, localDateSchema} from './localDate';

export const settingsSchema = z.object({
  id: z.literal('settings'),
  onboarded: z.boolean(),
  /** 1 is Monday and 7 is Sunday. */
  weekStartDay: z.int().min(1).max(7),
  /** The user asked for the Health import. HealthKit does not reveal whether read access was granted. */
  healthImportEnabled: z.boolean(),
  /** The latest import could read at least one Health record. */
  healthConnected: z.boolean(),
  lastImportAt: instantSchema.nullable(),
  lastImportAddedCount: z.int().min(0),
  lastImportSkippedCount: z.int().min(0),
  reminderOn: z.boolean(),
  /** Local `HH:mm`. */
  reminderTime: z.iso.time({precision: -1}),
  /** The date that the user removed from the week plan. */
  excludedPlanDate: localDateSchema.nullable(),
  reviewDismissedOn: localDateSchema.nullable(),
  /** The exclusive end of the latest inactive weeks for which the user answered the break offer. */
  breakOfferEndDate: localDateSchema.nullable(),
  lastBackupAt: instantSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  onboarded: false,
  weekStartDay: 1,
  healthImportEnabled: false,
  healthConnected: false,
  lastImportAt: null,
  lastImportAddedCount: 0,
  lastImportSkippedCount: 0,
  reminderOn: false,
  reminderTime: '18:00',
  excludedPlanDate: null,
  reviewDismissedOn: null,
  breakOfferEndDate: null,
  lastBackupAt: null,
};
