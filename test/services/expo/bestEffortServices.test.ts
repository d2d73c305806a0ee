import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { hapticsService } from '../../../src/services/expo/hapticsService';
import { keepAwakeService } from '../../../src/services/expo/keepAwakeService';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  AndroidHaptics: { Virtual_Key: 'virtual-key' },
  notificationAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Error: 'error' },
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe.each([
  ['playImpact', hapticsService, impactAsync, 'light'],
  ['playError', hapticsService, notificationAsync, 'error'],
  ['acquireLock', keepAwakeService, activateKeepAwakeAsync, 'tejun'],
  ['releaseLock', keepAwakeService, deactivateKeepAwake, 'tejun'],
])('%s', (methodName, service, nativeFunction, expectedArgument) => {
  it(`calls the native module with "${expectedArgument}"`, () => {
    nativeFunction.mockResolvedValue(undefined);

    service[methodName]();

    expect(nativeFunction).toHaveBeenLastCalledWith(expectedArgument);
  });

  it('handles a rejection of the native call', () => {
    const rejection = Promise.reject(new Error('Unavailable'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    nativeFunction.mockReturnValue(rejection);

    service[methodName]();

    expect(catchSpy).toHaveBeenCalledTimes(1);
  });
});

describe('playImpact on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  it('uses the key haptic instead of the vibration motor', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    hapticsService.playImpact();

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
  });
});
