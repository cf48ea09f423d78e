import { readFile } from 'node:fs/promises';
import { health } from './guide';

export async function firstLaunch({ see, tap }) {
  await see('welcome', 'Welcome to Wayword');
  await tap('Mic');
  await see('microphone denied', 'needs the microphone');
  await tap('History');
  await see('empty History', 'will appear here');
  await tap('Scan', 'tab');
  await see('camera denied', 'needs the camera');
  await tap('Saved', 'tab');
  await see('no favourites', 'Star a translation');
  await tap('AI Bot', 'tab');
  await see('no chats', 'Ask about grammar');
  await tap('New chat');
  await see('a new chat', 'can be wrong');
  await tap('Back');
  await tap('Practice', 'tab');
  await see('no progress', 'Start a deck');
  await tap(/^Word Cards/);
  await see('no cards', 'No cards yet');
  await tap('Back');
  await tap(/^Read & Respond/);
  await see('no passages', 'Get a short story');
}

export async function noCamera({ see, tap }) {
  await tap('Scan', 'tab');
  await see('no camera', 'No camera is available');
}

export async function settings({ page, see, tap, chooseFile }) {
  await tap('Settings');
  await see('Settings', 'My languages');
  await tap('Delete all data');
  await see('Delete all data', 'Delete everything');
  await tap('Cancel');
  await tap(/^Server/);
  await tap('Test connection');
  await see('Server', 'Connected to');
  await tap('Back');
  await tap(/^Backup and restore/);
  await see('Backup and restore', 'Your backup file');
  const download = page.waitForEvent('download');
  await tap(/^Back up everything/);
  const backup = await readFile(await (await download).path());
  await chooseFile(/^Restore a backup/, 'wayword-backup.json', backup);
  await see('restore preview', 'In this backup');
  await tap('Back');
  await tap('Back');
  await tap(/^About Wayword/);
  await see('About', 'Version');
  await tap(/^Licences/);
  await see('Licences', 'Apache');
  await tap(/^Inter/);
  await see('a licence', 'PREAMBLE');
}

export async function trouble({ page, see, tap, reply, setOffline }) {
  await see('damaged records', 'set aside');
  await tap('Dismiss');
  await setOffline(true);
  await see('Translate offline', 'Needs connection');
  await tap(/^Face to face/);
  await see('Face to face offline', 'Tap the microphone');
  await tap('Back');
  await tap('Scan', 'tab');
  await see('Scan offline', 'Point at a sign');
  await tap('AI Bot', 'tab');
  await tap(/^Ser or estar/);
  await see('a chat offline', 'Tengo hambre');
  await setOffline(false);
  reply('health', health({ state: 'loading', progress: 0.4 }));
  await page.reload();
  await see('a model downloading', 'will be ready');
  reply('health', health({ state: 'failed', reason: 'This is canned.' }));
  await page.reload();
  await see('a model that failed', "isn't available");
}
