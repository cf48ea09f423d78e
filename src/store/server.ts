import type { Server } from '../services/backend/types';
import { callBackend } from './backend';
import { changeSettings } from './settings';
import { statusChanged } from './slices/status';
import type { AppThunk } from './types';

const POLL_MS = 2000;

/** Asks how the server's models are, and keeps asking while any is still downloading. */
export const followEngines =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { tasks }) => {
    const signal = tasks.begin('health');
    // An unreachable server is reported when the user asks it for something.
    const health = await dispatch(
      callBackend('health', undefined, { signal }),
    ).catch(() => undefined);
    if (signal.aborted) {
      return;
    }
    dispatch(statusChanged({ engines: health?.engines }));
    if (
      health &&
      Object.values(health.engines).some(engine => engine.state === 'loading')
    ) {
      const timer = setTimeout(() => dispatch(followEngines()), POLL_MS);
      signal.addEventListener('abort', () => clearTimeout(timer));
    }
  };

export const chooseServer =
  ({ address, token }: Server): AppThunk =>
  (dispatch, _, { build }) => {
    // The build's own address is not stored, so that a later build can move it.
    dispatch(
      changeSettings({
        serverAddress: address === build.serverAddress ? '' : address,
        accessToken: token,
      }),
    );
    dispatch(followEngines());
  };
