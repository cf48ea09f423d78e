import { screen } from '@testing-library/react-native';
import { BackendError } from '../../src/services/backend/BackendError';
import { dark } from '../../src/theme';
import {
  control,
  openApp,
  pickLanguage,
  press,
  translate,
  type,
} from './harness';

async function openServerSettings() {
  await press('Settings');
  await press(/^Server/);
}

test('changing a default also sets the current pair', async () => {
  await openApp();
  await press('Settings');
  await pickLanguage(/^Default target/, 'Japanese');
  await press('Back');
  expect(control('Translate to: Japanese')).toBeOnTheScreen();
});

test('"I speak" starts as the phone\'s language, and a swap leaves it alone', async () => {
  await openApp({ prepare: services => (services.deviceLocale = 'pt_BR') });
  await press('Swap languages');
  await press('Settings');
  expect(control(/^I speak/)).toHaveTextContent(/Portuguese/);
});

test('the chosen appearance survives a restart', async () => {
  const app = await openApp();
  await press('Settings');
  await press('Dark', 'radio');
  await app.restart();
  expect(screen.getByText('Wayword')).toHaveStyle({ color: dark.text });
});

test('the welcome card goes for good once dismissed', async () => {
  const app = await openApp();
  await press('Dismiss welcome');
  await app.restart();
  expect(screen.queryByText('Welcome to Wayword')).toBeNull();
});

describe('the server', () => {
  test('with none, the welcome card leads to the setting, and calls then go there', async () => {
    const { backend } = await openApp({
      prepare: services => (services.build.serverAddress = ''),
    });
    expect(backend.health).not.toHaveBeenCalled();
    await press('Add server address');
    await type('Server address', ' Home.example.org/translate ');
    await type('Access token', 'abc');
    await press('Test connection');
    expect(
      screen.getByText('Connected to https://home.example.org'),
    ).toBeOnTheScreen();

    await press('Save');
    await translate('good morning');
    expect(backend.translate.mock.lastCall[1].server).toEqual({
      address: 'https://home.example.org',
      token: 'abc',
    });
  });

  test.each([
    ['not an address', /^Enter an address/],
    ['http://home.example.org', /must start with https/],
  ])('"%s" gets an error and sends nothing', async (address, error) => {
    const { backend } = await openApp();
    await openServerSettings();
    backend.health.mockClear();
    await type('Server address', address);
    await press('Test connection');
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(backend.health).not.toHaveBeenCalled();
  });

  test('the token goes only to the address that it was given for', async () => {
    const { backend } = await openApp({ settings: { accessToken: 'sesame' } });
    await openServerSettings();
    for (const [address, token] of [
      ['https://other.test', ''],
      ['https://wayword.test', 'sesame'],
    ]) {
      await type('Server address', address);
      await press('Test connection');
      expect(backend.health.mock.lastCall[1].server).toEqual({
        address,
        token,
      });
    }
  });

  test('a refused token is reported', async () => {
    const { backend } = await openApp();
    await openServerSettings();
    backend.health.mockRejectedValue(
      new BackendError('unauthorized', 'The access token is wrong.'),
    );
    await press('Test connection');
    expect(screen.getByText('The access token is wrong.')).toBeOnTheScreen();
  });

  test('leaving with unsaved changes asks first', async () => {
    await openApp();
    await openServerSettings();
    await type('Server address', 'home.example.org');
    await press('Back');
    await press('Cancel');
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
      'home.example.org',
    );
  });
});
