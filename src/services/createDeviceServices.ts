import { uuid } from 'expo-modules-core';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import { clipboardService } from './expo/clipboardService';
import { createFileService } from './expo/createFileService';
import { hapticsService } from './expo/hapticsService';
import { keepAwakeService } from './expo/keepAwakeService';
import type { Services } from './Services';
import { createSqliteRecordStore } from './sqlite/createSqliteRecordStore';

const DATABASE_NAME = 'tejun.db';

/** Has no side effect: each service first calls its native module when it is used. */
export function createDeviceServices(): Services {
  return {
    recordStore: createSqliteRecordStore(() => openDatabaseAsync(DATABASE_NAME)),
    files: createFileService(),
    clipboard: clipboardService,
    haptics: hapticsService,
    keepAwake: keepAwakeService,
    createId: () => uuid.v4(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
