import { screen } from '@testing-library/react-native';
import { BackendError } from '../../src/services/backend/BackendError';
import { holdNextCall } from '../fakes/backend';
import {
  control,
  happen,
  openApp,
  openTab,
  pickLanguage,
  press,
  setForeground,
  wait,
} from './harness';

async function openScan(prepare) {
  const app = await openApp({ prepare });
  app.backend.ocr.mockResolvedValue({ text: 'Salida de emergencia' });
  await openTab('Scan');
  return app;
}

const deny = ({ permissions }) => (permissions.answers.camera = false);
const unplug = ({ camera }) => (camera.isPresent = false);

describe('the camera', () => {
  test('acceptance 5: when denied, Scan explains and offers Open settings', async () => {
    const app = await openScan(deny);
    expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
    await press('Open settings');
    expect(app.permissions.openSettings).toHaveBeenCalled();

    await setForeground(false);
    app.permissions.answers.camera = true;
    await setForeground(true);
    expect(control('Take photo')).toBeEnabled();
    expect(app.permissions.request).toHaveBeenCalledTimes(1);
  });

  test('is asked for once, though the prompt sends the app to the background', async () => {
    const app = await openApp();
    expect(app.permissions.request).not.toHaveBeenCalled();
    const prompt = holdNextCall(app.permissions.request);
    await openTab('Scan');
    await setForeground(false);
    await setForeground(true);
    expect(screen.queryByText(/needs the camera/)).toBeNull();
    await happen(() => prompt.resolve(true));
    expect(control('Take photo')).toBeEnabled();
    expect(app.permissions.request).toHaveBeenCalledTimes(1);
  });

  test('stops when the tab or the app is left', async () => {
    const { inUse } = await openScan();
    expect([...inUse]).toEqual(['camera']);
    await openTab('Saved');
    expect([...inUse]).toEqual([]);
    await openTab('Scan');
    expect([...inUse]).toEqual(['camera']);
    await setForeground(false);
    expect([...inUse]).toEqual([]);
  });

  test('can be tried again after it was unavailable', async () => {
    const app = await openScan(unplug);
    expect(screen.getByText(/No camera is available/)).toBeOnTheScreen();
    app.camera.isPresent = true;
    await press('Try again');
    expect(control('Take photo')).toBeEnabled();
  });

  test('fires the flash only while it is switched on', async () => {
    const { camera } = await openScan();
    await press('Take photo');
    await press('Retake');
    await press('Turn flash on');
    await press('Take photo');
    expect(camera.takePhoto.mock.calls.flat()).toEqual([
      { flash: false },
      { flash: true },
    ]);
  });

  test('greys out the flash where there is none', async () => {
    await openScan(({ camera }) => (camera.hasFlash = false));
    expect(control('Turn flash on')).toBeDisabled();
  });
});

describe('the gallery', () => {
  test.each([
    ['denied', deny],
    ['absent', unplug],
  ])('works with the camera %s', async (_, prepare) => {
    const app = await openScan(prepare);
    await press('Choose a photo');
    expect(screen.getByDisplayValue('Salida de emergencia')).toBeOnTheScreen();
    expect([...app.inUse]).toEqual([]);
  });

  test('can be backed out of, and says when a file is no picture', async () => {
    const app = await openScan();
    app.gallery.pickPhoto
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(new Error('no picture'));
    await press('Choose a photo');
    expect(screen.queryByText("Couldn't open that photo")).toBeNull();
    await press('Choose a photo');
    expect(screen.getByText("Couldn't open that photo")).toBeOnTheScreen();
    expect(app.backend.ocr).not.toHaveBeenCalled();
  });
});

describe('a photo', () => {
  test('is scaled, sent with its language, and shown while it is read', async () => {
    const app = await openScan();
    await pickLanguage('Translate from: Detect', 'Greek');
    const call = holdNextCall(app.backend.ocr);
    await press('Take photo');
    expect(app.saveJpeg).toHaveBeenCalledWith({
      width: 1536,
      height: 2048,
      quality: 85,
    });
    expect(call.request.lang).toBe('el');
    expect(app.inUse).toContain(call.request.image.uri);
    expect(screen.getByLabelText('Your photo')).toHaveProp(
      'source',
      call.request.image,
    );
    expect(screen.getByText('Reading the text…')).toBeOnTheScreen();
  });

  test.each([
    [
      'a failure',
      call => happen(() => call.reject(new BackendError('internal'))),
    ],
    ['30 s', () => wait(30_000)],
  ])('is deleted after %s, and the next one works', async (_, end) => {
    const app = await openScan();
    const call = holdNextCall(app.backend.ocr);
    await press('Take photo');
    await end(call);
    expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
    expect([...app.inUse]).toEqual(['camera']);
    await press('Take photo');
    expect(screen.getByDisplayValue('Salida de emergencia')).toBeOnTheScreen();
  });

  test('is deleted on Cancel, and a late reply is ignored', async () => {
    const app = await openScan();
    const call = holdNextCall(app.backend.ocr);
    await press('Take photo');
    await press('Cancel');
    expect(call.signal.aborted).toBe(true);
    await happen(() => call.resolve({ text: 'Tarde' }));
    expect([...app.inUse]).toEqual(['camera']);
    expect(control('Take photo')).toBeEnabled();
  });

  test('is never sent if it is cancelled while being taken', async () => {
    const app = await openScan();
    const shot = holdNextCall(app.camera.takePhoto);
    await press('Take photo');
    await press('Cancel');
    await happen(() => shot.resolve(app.newPhoto()));
    expect(app.backend.ocr).not.toHaveBeenCalled();
    expect([...app.inUse]).toEqual(['camera']);
    expect(control('Take photo')).toBeEnabled();
  });

  test('is freed if it cannot be saved', async () => {
    const app = await openScan();
    app.saveJpeg.mockRejectedValueOnce(new Error('disk full'));
    await press('Take photo');
    expect(screen.getByText("Couldn't take the photo")).toBeOnTheScreen();
    expect([...app.inUse]).toEqual(['camera']);
  });

  test('with no text offers Retake, and nothing is translated or saved', async () => {
    const app = await openScan();
    app.backend.ocr.mockResolvedValue({ text: ' \n' });
    await press('Take photo');
    expect(
      screen.getByText('No text found — try closer or better light'),
    ).toBeOnTheScreen();
    await press('Retake');
    expect(control('Take photo')).toBeEnabled();
    expect(app.backend.translate).not.toHaveBeenCalled();
    expect(app.stored('translations')).toEqual([]);
  });

  test('is not taken for two equal languages', async () => {
    const app = await openScan();
    await pickLanguage('Translate from: Detect', 'English');
    await press('Take photo');
    expect(
      screen.getByText('Choose two different languages'),
    ).toBeOnTheScreen();
    expect(app.camera.takePhoto).not.toHaveBeenCalled();
  });

  test('needs a connection', async () => {
    const app = await openScan();
    await app.setOnline(false);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(control('Take photo')).toBeDisabled();
    expect(control('Choose a photo')).toBeDisabled();
  });
});
