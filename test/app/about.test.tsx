import { screen } from '@testing-library/react-native';
import app from '../../package.json';
import server from '../../server/package.json';
import { works } from '../../src/assets/licences.json';
import { openApp, press } from './harness';

test('About gives the version, privacy, and the text of each licence', async () => {
  await openApp();
  await press('Settings');
  await press(/^About Wayword/);
  expect(screen.getByText(`Version ${app.version}`)).toBeOnTheScreen();
  expect(screen.getByText('The server keeps nothing')).toBeOnTheScreen();

  await press(/^Licences/);
  await press(/^Inter/);
  expect(screen.getByText(/^SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test.each([
  ['In the app', app],
  ['On the server', server],
])(
  '"%s" lists every dependency (if not: npm run licences)',
  (section, { dependencies }) => {
    const listed = works
      .filter(work => work.section === section)
      .map(work => work.name);
    expect(
      Object.keys(dependencies).filter(name => !listed.includes(name)),
    ).toEqual(['@wayword/contract']);
  },
);
