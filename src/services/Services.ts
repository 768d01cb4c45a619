import type {ComponentType} from 'react';
import type {Accessibility} from './Accessibility';
import type {Clock} from './Clock';
import type {ReplaceableDatabaseFile} from './Database';
import type {DateLocale} from './DateLocale';
import type {DateTimePickerProps} from './DateTimePicker';
import type {Dialogs} from './Dialogs';
import type {Files} from './Files';
import type {Haptics} from './Haptics';
import type {HealthSource} from './HealthSource';
import type {OperatingSystem} from './OperatingSystem';
import type {ReminderScheduler} from './ReminderScheduler';

/** Everything that the app needs from the device. Each entry point passes its own implementations to App. */
export interface Services {
  accessibility: Accessibility;
  clock: Clock;
  databaseFile: ReplaceableDatabaseFile;
  dateLocale: DateLocale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: Dialogs;
  files: Files;
  haptics: Haptics;
  healthSource: HealthSource;
  operatingSystem: OperatingSystem;
  reminderScheduler: ReminderScheduler;
}
