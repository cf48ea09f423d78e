import { screen } from '@testing-library/react-native';
import { holdNextCall, translateReply } from '../fakes/backend';
import {
  control,
  happen,
  openApp,
  openTab,
  press,
  setForeground,
  translate,
} from './harness';

test('acceptance 3: Speak plays at the set rate, and shows Stop until it ends', async () => {
  const { speaker } = await openApp();
  await press('Settings');
  await press('Slower');
  await press('Slower');
  await press('Back');
  await translate('good morning');
  await press('Speak');
  expect(speaker.speak).toHaveBeenCalledWith({
    text: 'buenos días',
    voiceId: 'es-ES',
    rate: 0.8,
  });
  expect(control('Stop speaking')).toBeOnTheScreen();

  await happen(speaker.finish);
  expect(control('Speak')).toBeEnabled();
});

test.each(['Stop speaking', 'Clear text'])('%s ends the speech', async name => {
  const { speaker } = await openApp({ settings: { autoSpeak: true } });
  await translate('good morning');
  expect(speaker.speak).toHaveBeenCalledTimes(1);
  await press(name);
  expect(speaker.stop).toHaveBeenCalledTimes(1);
});

test('the recogniser is released and the audio claimed before speaking', async () => {
  const { speaker, recognizer } = await openApp();
  await translate('good morning');
  await press('Speak');
  const order = [recognizer.release, speaker.claimAudio, speaker.speak].map(
    step => step.mock.invocationCallOrder[0],
  );
  expect(order[0]).toBeLessThan(order[1]);
  expect(order[1]).toBeLessThan(order[2]);
});

test('with no voice, Speak is greyed out and says why', async () => {
  const { speaker } = await openApp({
    settings: { target: 'fi', autoSpeak: true },
  });
  await translate('good morning');
  expect(control('Speak')).toBeDisabled();
  expect(
    screen.getByText('No voice installed for this language'),
  ).toBeOnTheScreen();
  expect(speaker.speak).not.toHaveBeenCalled();
});

test('a voice that fails is reported, and Speak comes back', async () => {
  const { speaker } = await openApp();
  speaker.speak.mockRejectedValue(new Error('engine died'));
  await translate('good morning');
  await press('Speak');
  expect(screen.getByText("Couldn't read that aloud")).toBeOnTheScreen();
  expect(control('Speak')).toBeEnabled();
});

test("a text past Android's limit is spoken in parts, until Stop", async () => {
  const long = 'Esto es una frase. '.repeat(300).trim();
  const { speaker, backend } = await openApp();
  backend.translate.mockResolvedValue({
    translatedText: long,
    detectedLang: 'en',
  });
  await translate('good morning');
  await press('Speak');
  await press('Stop speaking');
  expect(speaker.speak).toHaveBeenCalledTimes(1);

  speaker.speak.mockReset();
  await press('Speak');
  const parts = speaker.speak.mock.calls.map(([{ text }]) => text);
  expect(parts.join(' ')).toBe(long);
  expect(parts.filter(part => part.length >= 4000)).toEqual([]);
});

test('a result that arrives after the app was left is not spoken', async () => {
  const { speaker, backend } = await openApp({ settings: { autoSpeak: true } });
  const call = holdNextCall(backend.translate);
  await translate('good morning');
  await setForeground(false);
  await happen(() => call.resolve(translateReply('buenos días')));
  expect(speaker.speak).not.toHaveBeenCalled();
});

test("a scan's late result does not cut dictation off", async () => {
  const app = await openApp({ settings: { autoSpeak: true } });
  app.backend.ocr.mockResolvedValue({ text: 'No pasar' });
  const call = holdNextCall(app.backend.translate);
  await openTab('Scan');
  await press('Take photo');
  await openTab('Translate');
  await press('Mic');
  await happen(() =>
    call.resolve(translateReply('No entry', { detectedLang: 'es' })),
  );
  expect([...app.inUse]).toEqual(['recogniser']);
});
