import { screen } from '@testing-library/react-native';
import { BackendError } from '../../src/services/backend/BackendError';
import { holdNextCall } from '../fakes/backend';
import {
  control,
  happen,
  openApp,
  openTab,
  press,
  setForeground,
  translate,
  type,
  wait,
} from './harness';

const DETECT = { settings: { source: 'auto' } };
const BOTH_WAYS = [
  ['the recogniser', {}],
  ['the recorder', DETECT],
];

const box = () => screen.getByLabelText('Text to translate');
const say = (app, text) => happen(() => app.recognizer.listener.onText(text));

describe('on the device', () => {
  test('acceptance 7: speech fills the box and is translated', async () => {
    const app = await openApp();
    expect(app.permissions.request).not.toHaveBeenCalled();
    await press('Mic');
    expect(app.permissions.request).toHaveBeenCalledWith('microphone');
    await say(app, 'good');
    await wait(3000);
    expect(screen.getByText('good')).toBeOnTheScreen();
    expect(screen.getByText('0:03 / 1:00')).toBeOnTheScreen();
    await say(app, 'good morning');
    await press('Stop');

    expect(box()).toHaveDisplayValue('good morning');
    expect(screen.getByText('buenos días')).toBeOnTheScreen();
    expect(app.stored('translations')).toMatchObject([{ origin: 'voice' }]);
    expect(app.backend.transcribe).not.toHaveBeenCalled();
    expect([...app.inUse]).toEqual([]);
  });

  test.each([
    ['Stop', () => press('Stop')],
    ['60 s', () => wait(60_000)],
  ])(
    '%s translates the last partial once, though the recogniser never ends',
    async (_, end) => {
      const app = await openApp();
      holdNextCall(app.recognizer.stop);
      await press('Mic');
      await say(app, 'one ticket please');
      await end();
      await wait(1000);
      await say(app, 'too late');
      await happen(() => app.recognizer.listener.onEnd());
      expect(box()).toHaveDisplayValue('one ticket please');
      expect(app.backend.translate).toHaveBeenCalledTimes(1);
      expect([...app.inUse]).toEqual([]);
    },
  );

  test('a last word that comes just after Stop is kept', async () => {
    const app = await openApp();
    holdNextCall(app.recognizer.stop);
    await press('Mic');
    await say(app, 'good');
    await press('Stop');
    await say(app, 'good morning');
    await wait(1000);
    expect(box()).toHaveDisplayValue('good morning');
  });

  test.each(['onEnd', 'onFailure'])(
    'what was heard survives a blank result and %s',
    async event => {
      const app = await openApp();
      await press('Mic');
      await say(app, 'good morning');
      await say(app, '');
      await happen(() => app.recognizer.listener[event]());
      expect(screen.getByText('buenos días')).toBeOnTheScreen();
      expect(app.recorder.start).not.toHaveBeenCalled();
    },
  );

  test('speech adds to typed text, and replaces a text that was translated', async () => {
    const app = await openApp();
    await type('Text to translate', 'Hello,');
    for (const expected of ['Hello, good morning', 'good morning']) {
      await press('Mic');
      await say(app, 'good morning');
      await press('Stop');
      expect(box()).toHaveDisplayValue(expected);
    }
  });

  test('swapping the languages ends listening in the old one', async () => {
    const app = await openApp();
    await press('Mic');
    await say(app, 'good morning');
    await press('Swap languages');
    expect([...app.inUse]).toEqual([]);
    expect(app.backend.translate).not.toHaveBeenCalled();
  });

  test('speech is stopped before listening starts', async () => {
    const app = await openApp();
    await translate('good morning');
    await press('Speak');
    await press('Mic');
    expect(app.speaker.stop.mock.invocationCallOrder[0]).toBeLessThan(
      app.recognizer.start.mock.invocationCallOrder[0],
    );
  });
});

describe('through the server', () => {
  test.each([
    ['at once', async () => Promise.reject(new Error('no such language'))],
    [
      'after starting',
      async (_, listener) => setTimeout(listener.onFailure, 300),
    ],
  ])(
    'the recorder takes over when the recogniser fails %s',
    async (_, start) => {
      const app = await openApp();
      app.recognizer.start.mockImplementation(start);
      app.backend.transcribe.mockResolvedValue({ text: 'good morning' });
      await press('Mic');
      await wait(500);
      expect([...app.inUse]).toEqual(['recorder']);
      await press('Stop');
      expect(app.backend.transcribe.mock.lastCall[0].lang).toBe('en');
      expect(screen.getByText('buenos días')).toBeOnTheScreen();
      expect([...app.inUse]).toEqual([]);
    },
  );

  test('Detect records for 60 s, and the language heard guides the translation', async () => {
    const app = await openApp(DETECT);
    app.backend.transcribe.mockResolvedValue({
      text: 'Gift',
      detectedLang: 'de',
    });
    await press('Mic');
    await wait(59_000);
    expect([...app.inUse]).toEqual(['recorder']);
    await wait(1000);
    expect(app.recognizer.start).not.toHaveBeenCalled();
    expect(app.backend.transcribe.mock.lastCall[0].lang).toBeUndefined();
    expect(app.backend.translate.mock.lastCall[0].likely).toContain('de');
  });

  test.each([
    [
      'a failure',
      call => happen(() => call.reject(new BackendError('busy'))),
      1,
    ],
    ['30 s', () => wait(30_000), 1],
    ['Cancel', () => press('Cancel'), 0],
  ])('the recording is deleted after %s', async (_, end, toasts) => {
    const app = await openApp(DETECT);
    const call = holdNextCall(app.backend.transcribe);
    await press('Mic');
    await press('Stop');
    expect([...app.inUse]).toEqual([call.request.audio.uri]);
    await end(call);
    expect([...app.inUse]).toEqual([]);
    expect(screen.queryAllByText('Service busy, try again')).toHaveLength(
      toasts,
    );
    expect(control('Mic')).toBeEnabled();
  });

  test('a recording that was sent is still used if the app is left', async () => {
    const app = await openApp(DETECT);
    const call = holdNextCall(app.backend.transcribe);
    await press('Mic');
    await press('Stop');
    await setForeground(false);
    await happen(() => call.resolve({ text: 'good morning' }));
    expect(box()).toHaveDisplayValue('good morning');
  });

  test('a microphone in use is reported', async () => {
    const app = await openApp(DETECT);
    app.recorder.start.mockRejectedValueOnce(new Error('in a call'));
    await press('Mic');
    expect(screen.getByText("Couldn't use the microphone")).toBeOnTheScreen();
    expect(control('Mic')).toBeEnabled();
  });
});

describe.each(BOTH_WAYS)('with %s', (_, options) => {
  test('silence keeps the typed text, and translates nothing', async () => {
    const app = await openApp(options);
    await type('Text to translate', 'typed');
    await press('Mic');
    await press('Stop');
    expect(screen.getByText("Didn't catch that")).toBeOnTheScreen();
    expect(box()).toHaveDisplayValue('typed');
    expect(app.backend.translate).not.toHaveBeenCalled();
  });

  test.each([
    ['Cancel', () => press('Cancel')],
    ['leaving the screen', () => openTab('Saved')],
    ['leaving the app', () => setForeground(false)],
  ])('%s frees the microphone and sends nothing', async (__, leave) => {
    const app = await openApp(options);
    await press('Mic');
    await happen(() => app.recognizer.listener?.onText('private'));
    expect(app.inUse.size).toBe(1);
    await leave();
    expect([...app.inUse]).toEqual([]);
    expect(app.backend.transcribe).not.toHaveBeenCalled();
    expect(app.backend.translate).not.toHaveBeenCalled();
  });
});

test('a denied microphone is explained, and typing still works', async () => {
  const app = await openApp();
  app.permissions.answers.microphone = false;
  await press('Mic');
  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  await translate('good morning');
  expect(screen.getByText('buenos días')).toBeOnTheScreen();
  await press('Open settings');
  expect(app.permissions.openSettings).toHaveBeenCalled();
  await setForeground(false);
  expect(screen.queryByText(/needs the microphone/)).toBeNull();
});

test('listening starts although the prompt sent the app to the background', async () => {
  const app = await openApp();
  const prompt = holdNextCall(app.permissions.request);
  await press('Mic');
  await setForeground(false);
  await setForeground(true);
  await happen(() => prompt.resolve(true));
  expect([...app.inUse]).toEqual(['recogniser']);
});

test('the Mic needs two different languages, and a connection', async () => {
  const app = await openApp({ settings: { source: 'fr', target: 'fr' } });
  await press('Mic');
  expect(screen.getByText('Choose two different languages')).toBeOnTheScreen();
  expect(app.permissions.request).not.toHaveBeenCalled();
  await app.setOnline(false);
  expect(control('Mic')).toBeDisabled();
});
