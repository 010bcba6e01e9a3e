import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { setWindowSize } from '@tests/support/setWindowSize';
import { lockPhoneToPortrait } from './lockPhoneToPortrait';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('locks a phone to portrait', () => {
  setWindowSize('phone');

  lockPhoneToPortrait();

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.PORTRAIT_UP);
});

it('lets a tablet rotate', () => {
  setWindowSize('portrait-tablet');

  lockPhoneToPortrait();

  expect(lockAsync).not.toHaveBeenCalled();
});
