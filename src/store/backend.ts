import type { CallContext } from '@wayword/contract/stream';
import { BackendError } from '../services/backend/BackendError';
import { callWithTimeout } from '../services/backend/callWithTimeout';
import type {
  Replies,
  Requests,
  Route,
  Server,
} from '../services/backend/types';
import type { AppThunk } from './types';

export const currentServer =
  (): AppThunk<Server> =>
  (_, getState, { build }) => {
    const { serverAddress, accessToken } = getState().settings;
    return {
      address: serverAddress || build.serverAddress,
      token: accessToken,
    };
  };

/** The one way to the server. It streams if given `onUpdate`, and rejects with a `BackendError`. */
export const callBackend =
  <Name extends Route>(
    route: Name,
    request: Requests[Name],
    context: CallContext & { server?: Server },
  ): AppThunk<Promise<Replies[Name]>> =>
  async (dispatch, getState, { backend }) => {
    const server = context.server ?? dispatch(currentServer());
    if (!getState().status.isOnline) {
      throw new BackendError('offline');
    }
    if (!server.address) {
      throw new BackendError(
        'unreachable',
        'No server is set. Add its address in Settings.',
      );
    }
    return callWithTimeout(backend, route, request, { ...context, server });
  };
