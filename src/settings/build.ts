import type { BuildSettings } from '../types/settings';

/** Where `npm run dev` and `npm run server` listen. */
const DEV_SERVER_PORT = 8787;

/** A debug build looks for the server on the computer that served its code. */
export function debugBuild(scriptUrl: string): BuildSettings {
  const [, host = 'localhost'] =
    /^https?:\/\/([^/]+):\d+\//.exec(scriptUrl) ?? [];
  return {
    serverAddress: `http://${host}:${DEV_SERVER_PORT}`,
    allowsPlainHttp: true,
  };
}

/** An address that is not HTTPS counts as none, so the app asks for one. */
export const releaseBuild = (address: string): BuildSettings => ({
  serverAddress: address.startsWith('https://')
    ? address.replace(/\/+$/, '')
    : '',
  allowsPlainHttp: false,
});
