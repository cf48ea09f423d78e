import { AppState } from 'react-native';
import { happen } from './harness';

/** Sends the app to the background, or brings it back. */
export const setForeground = isForeground =>
  happen(() => {
    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener(isForeground ? 'active' : 'background');
  });
