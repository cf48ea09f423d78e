import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { entriesOf, fakeKeyValue } from '../fakes/keyValue';
import { fakeServices } from '../fakes/services';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const NOW = '2027-03-10T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

/** Moves the clock, and lets all that was waiting on it happen. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something outside the app, such as ending speech, and lets the app react. */
export async function happen(event) {
  await act(async () => {
    event();
  });
  await wait();
}

/** Starts the whole app on fakes. `prepare` may change the fakes first. */
export async function openApp({
  records = {},
  settings,
  entries,
  prepare,
} = {}) {
  const keyValue = fakeKeyValue({
    ...entriesOf(records),
    ...(settings && { settings: JSON.stringify(settings) }),
    ...entries,
  });
  const services = fakeServices(keyValue);
  prepare?.(services);
  const start = async () => {
    render(
      <SafeAreaProvider initialMetrics={PHONE}>
        <App services={services} />
      </SafeAreaProvider>,
    );
    await wait();
  };
  await start();
  return {
    ...services,
    /** The records of a kind that are in storage. */
    stored: kind =>
      [...keyValue.data]
        .filter(([key]) => key.startsWith(`${kind}/`))
        .map(([, value]) => JSON.parse(value)),
    setOnline: isOnline => happen(() => services.connectivity.set(isOnline)),
    async restart() {
      screen.unmount();
      await start();
    },
  };
}

/** What the user can reach: an open sheet, or else the screen. */
export function front() {
  const sheet = screen.UNSAFE_queryByType(Modal);
  return sheet ? within(sheet) : screen;
}

export const control = (name, role = 'button') =>
  front().getByRole(role, { name });

export async function press(name, role = 'button') {
  fireEvent.press(control(name, role));
  await wait(50);
}

export async function type(label, text) {
  fireEvent.changeText(front().getByLabelText(label), text);
  await wait();
}

export const openTab = name => press(name, 'tab');

export async function translate(text) {
  await type('Text to translate', text);
  await press('Translate');
}

/** Opens the picker from the named control, and picks a language. */
export async function pickLanguage(from, language) {
  await press(from);
  if (language !== 'Detect') {
    await type('Search languages', language);
  }
  await press(language, 'radio');
}

/** Sends the app to the background, or brings it back. */
export const setForeground = isForeground =>
  happen(() => {
    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener(isForeground ? 'active' : 'background');
  });

/** Starts the app with these cards, and goes to Word Cards. */
export async function openCards(cards) {
  const app = await openApp({ records: { cards } });
  await openTab('Practice');
  await press(/^Word Cards/);
  return app;
}

/** Starts the app with these records, which can't be read until `finishLoading`. */
export async function openSlowly(records) {
  let finish;
  const finished = new Promise(resolve => (finish = resolve));
  const prepare = ({ keyValue }) => {
    const read = keyValue.getMany.getMockImplementation();
    keyValue.getMany.mockImplementation(keys =>
      keys[0] in entriesOf(records)
        ? finished.then(() => read(keys))
        : read(keys),
    );
  };
  const app = await openApp({ records, prepare });
  return { ...app, finishLoading: () => happen(finish) };
}
