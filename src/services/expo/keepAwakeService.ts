import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../Services';
import { ignoreRejection } from './ignoreRejection';

const LOCK_TAG = 'tejun';

export const keepAwakeService: KeepAwakeService = {
  acquireLock: () => ignoreRejection(activateKeepAwakeAsync(LOCK_TAG)),
  releaseLock: () => ignoreRejection(deactivateKeepAwake(LOCK_TAG)),
};
