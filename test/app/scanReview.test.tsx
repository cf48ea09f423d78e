import { screen } from '@testing-library/react-native';
import { BackendError } from '../../src/services/backend/BackendError';
import { canned, translateReply } from '../fakes/backend';
import {
  control,
  openApp,
  openTab,
  pickLanguage,
  press,
  type,
  wait,
} from './harness';

const SIGN = '¿Dónde está la estación?';

async function scan(
  reply = { text: SIGN },
  { detectedLang = 'es', ...options } = {},
) {
  const app = await openApp(options);
  app.backend.ocr.mockResolvedValue(reply);
  app.backend.translate.mockImplementation(async ({ text }) =>
    translateReply(canned(text), { detectedLang }),
  );
  await openTab('Scan');
  await press('Take photo');
  return app;
}

const scannedText = () => screen.getByLabelText('Scanned text');

test('acceptance 6: a sign and its translation appear, and History shows a scan', async () => {
  const app = await scan();
  expect(scannedText()).toHaveDisplayValue(SIGN);
  expect(screen.getByText('Where is the station?')).toBeOnTheScreen();
  expect([...app.inUse]).toEqual([]);

  await press('Speak');
  await press('Copy');
  await press('Favourite');
  expect(app.speaker.speak.mock.lastCall[0].voiceId).toBe('en-US');
  expect(app.clipboard.text).toBe('Where is the station?');
  expect(app.stored('translations')).toMatchObject([
    { origin: 'scan', isFavourite: true },
  ]);

  await openTab('Saved');
  await press('History', 'radio');
  expect(screen.getByText('Spanish → English · Scan')).toBeOnTheScreen();
});

test('the first target follows "I speak"', async () => {
  const app = await scan(undefined, { settings: { nativeLang: 'de' } });
  expect(app.stored('translations')).toMatchObject([{ targetLang: 'de' }]);
});

test('editing the text or the target updates the same record, and Retake begins another', async () => {
  const app = await scan();
  await wait(60_000);
  await type('Scanned text', 'Salida de');
  await type('Scanned text', 'Salida de emergencia');
  expect(screen.queryByText('Where is the station?')).toBeNull();
  await wait(1000);
  expect(screen.getByText(canned('Salida de emergencia'))).toBeOnTheScreen();
  expect(app.backend.translate).toHaveBeenCalledTimes(2);

  await pickLanguage('Translate to: English', 'French');
  expect(app.stored('translations')).toMatchObject([
    { sourceText: 'Salida de emergencia', targetLang: 'fr', origin: 'scan' },
  ]);

  await press('Retake');
  await press('Take photo');
  expect(app.stored('translations')).toHaveLength(2);
});

test('an edit made after History was switched off is not stored', async () => {
  const app = await scan();
  await press('Settings');
  await press('History', 'switch');
  await press('Back');
  await type('Scanned text', 'Un secreto');
  await wait(1000);
  expect(screen.getByText(canned('Un secreto'))).toBeOnTheScreen();
  expect(app.stored('translations')).toMatchObject([{ sourceText: SIGN }]);
});

test('an emptied text is not translated', async () => {
  const app = await scan();
  await type('Scanned text', ' ');
  await wait(1000);
  expect(app.backend.translate).toHaveBeenCalledTimes(1);
});

test('an edit that is not translated yet is only lost after a question', async () => {
  const app = await scan();
  await app.setOnline(false);
  await type('Scanned text', 'Salida de emergencia');
  await wait(1000);
  await press('Close');
  await press('Cancel');
  expect(scannedText()).toHaveDisplayValue('Salida de emergencia');
  await press('Retake');
  await press('Discard');
  expect(control('Take photo')).toBeOnTheScreen();
});

test('a failed translation keeps the text, and Retry needs no new photo', async () => {
  const app = await scan(undefined, {
    prepare: ({ backend }) =>
      backend.translate.mockRejectedValueOnce(new BackendError('daily_limit')),
  });
  expect(screen.getByText('Daily translation limit reached')).toBeOnTheScreen();
  expect(app.stored('translations')).toEqual([]);
  await press('Retry');
  expect(app.stored('translations')).toMatchObject([
    { sourceText: SIGN, origin: 'scan' },
  ]);
  expect(app.backend.ocr).toHaveBeenCalledTimes(1);
});

test('a sign in the target language offers another target', async () => {
  const app = await scan({ text: 'good morning' }, { detectedLang: 'en' });
  expect(screen.getByText('Already in English')).toBeOnTheScreen();
  await press('Translate to Spanish');
  expect(app.stored('translations')).toMatchObject([
    { translatedText: 'buenos días' },
  ]);
});

test.each([SIGN, ''])(
  'unread lines are reported beside the text "%s"',
  async text => {
    await scan({ text, unreadLines: 2 });
    expect(screen.getByText('Some text could not be read')).toBeOnTheScreen();
  },
);

test('a scan over the limit says what was left out', async () => {
  const kept = 'Hola. Sí. '.repeat(200);
  await scan({ text: `${kept}El final` });
  expect(scannedText()).toHaveProp('value', kept);
  expect(
    screen.getByText('8 characters left out: “El final”'),
  ).toBeOnTheScreen();
});

test('right-to-left text is laid out from the right', async () => {
  await scan({ text: 'مخرج الطوارئ' }, { detectedLang: 'ar' });
  expect(scannedText()).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});
