import * as learning from './learning';
import { USED } from './records';
import * as settingUp from './settingUp';
import * as travelling from './travelling';

export { guide } from './guide';

const DEVICES = '--use-fake-device-for-media-stream';
const ALLOWED = '--use-fake-ui-for-media-stream';

/** Where a leg's phone differs from a used one that allows the camera and microphone. */
const PHONES = {
  firstLaunch: {
    entries: undefined,
    args: [DEVICES, '--deny-permission-prompts'],
  },
  noCamera: { args: [`${DEVICES}=device-count=0`, ALLOWED] },
  trouble: { entries: { ...USED, 'cards/damaged': '{' } },
};

/** Every screen, sheet and state, in legs that each start from a fresh launch. */
export const LEGS = Object.entries({
  ...settingUp,
  ...travelling,
  ...learning,
}).map(([name, walk]) => ({
  name,
  walk,
  phone: {
    entries: USED,
    args: [DEVICES, ALLOWED],
    ...PHONES[name],
  },
}));
