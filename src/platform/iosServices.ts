import {IOS_LIBRARY_PATH, openAsync} from '@op-engineering/op-sqlite';
import * as documentPicker from '@react-native-documents/picker';
import {Share} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import AppleHealthKit from 'react-native-health';
import {Notifications} from 'react-native-notifications';
import type {Services} from '../services/Services';
import {createDeviceFiles} from './deviceFiles';
import {createHealthKitSource} from './healthKitSource';
import {iosAccessibility} from './iosAccessibility';
import {readDateLocale} from './iosDateLocale';
import {IosDateTimePicker} from './IosDateTimePicker';
import {iosDialogs} from './iosDialogs';
import {iosHaptics} from './iosHaptics';
import {createIosOperatingSystem} from './iosOperatingSystem';
import {createNotificationScheduler} from './notificationScheduler';
import {createSqliteDatabaseFile} from './sqliteDatabaseFile';
import {createSystemClock} from './systemClock';

export function createIosServices(): Services {
  const operatingSystem = createIosOperatingSystem();
  return {
    accessibility: iosAccessibility,
    clock: createSystemClock(operatingSystem),
    databaseFile: createSqliteDatabaseFile({
      openAsync,
      fileSystem: FileSystem,
      libraryDirectory: String(IOS_LIBRARY_PATH),
    }),
    dateLocale: readDateLocale(),
    DateTimePicker: IosDateTimePicker,
    dialogs: iosDialogs,
    files: createDeviceFiles({
      share: Share,
      documentPicker,
      fileSystem: FileSystem,
      cacheDirectory: Dirs.CacheDir,
    }),
    haptics: iosHaptics,
    healthSource: createHealthKitSource(AppleHealthKit),
    operatingSystem,
    reminderScheduler: createNotificationScheduler(Notifications),
  };
}
