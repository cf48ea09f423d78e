import { screen } from '@testing-library/react-native';
import { control, happen, openApp, press, translate } from './harness';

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
