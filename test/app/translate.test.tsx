import { screen } from '@testing-library/react-native';
import { openApp, openTab, press, translate } from './harness';

test('acceptance 1: a first translation appears and is in History', async () => {
  const app = await openApp();
  await translate('Where is the station?');
  expect(screen.getByText('¿Dónde está la estación?')).toBeOnTheScreen();
  await app.restart();
  await openTab('Saved');
  await press('History', 'radio');
  expect(screen.getByText('English → Spanish · Text')).toBeOnTheScreen();
  expect(app.stored('translations')).toMatchObject([
    {
      sourceText: 'Where is the station?',
      origin: 'text',
      sourceLang: 'en',
      targetLang: 'es',
    },
  ]);
});
