import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { BackendError } from '../../src/services/backend/BackendError';
import { holdNextCall } from '../fakes/backend';
import { conversation, message } from '../fakes/chats';
import {
  control,
  happen,
  openApp,
  openTab,
  press,
  translate,
  type,
  wait,
} from './harness';

async function openNewChat(options) {
  const app = await openApp(options);
  await openTab('AI Bot');
  await press('New chat');
  return app;
}

async function openChatWith(messages) {
  const app = await openApp({
    records: { conversations: [conversation()], messages },
  });
  await openTab('AI Bot');
  await press('Ser or estar');
  return app;
}

async function send(text) {
  await type('Message', text);
  await press('Send');
}

test('acceptance 8: offline, the input is disabled and past chats stay readable', async () => {
  const app = await openChatWith([message(0), message(1)]);
  await app.setOnline(false);
  expect(screen.getByLabelText('Message')).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('message 1')).toBeOnTheScreen();
});

test('a reply appears as it is written, and the chat takes its title from the question', async () => {
  const app = await openNewChat();
  expect(screen.getByText(/can be wrong/)).toBeOnTheScreen();
  const call = holdNextCall(app.backend.chat);
  await send('What is **ser**?');
  expect(call.request).toEqual({
    messages: [{ role: 'user', text: 'What is **ser**?' }],
    learning: 'es',
    native: 'en',
  });
  await happen(() => call.onUpdate({ text: 'It is' }));
  expect(screen.getByText('It is')).toBeOnTheScreen();

  await happen(() => call.resolve({ reply: 'It is **to be**.' }));
  expect(screen.getByText('to be')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getAllByText('What is **ser**?')).toHaveLength(2);
  expect(app.stored('messages').map(({ status }) => status)).toEqual([
    'sent',
    'sent',
  ]);
});

test.each(['Stop', 'Back'])(
  '%s ends the call at once and keeps the words so far',
  async name => {
    const app = await openNewChat();
    const call = holdNextCall(app.backend.chat);
    await send('Hello');
    await happen(() => call.onUpdate({ text: 'Hola, ' }));
    await press(name);
    expect(call.signal.aborted).toBe(true);
    expect(app.stored('messages')).toMatchObject([
      { status: 'sent' },
      { role: 'assistant', text: 'Hola,' },
    ]);
    expect(screen.queryByText('Service busy, try again')).toBeNull();
  },
);

test('30 s of silence fails the message, and Retry sends it again', async () => {
  const app = await openNewChat();
  holdNextCall(app.backend.chat);
  await send('Hello');
  await wait(30_000);
  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  expect(app.stored('messages')).toMatchObject([{ status: 'failed' }]);
  await press('Retry');
  expect(screen.queryByText('Service busy, try again')).toBeNull();
  expect(app.stored('messages')).toMatchObject([
    { text: 'Hello', status: 'sent' },
    { text: 'A canned reply.' },
  ]);
});

test('half a reply is not kept when the call fails', async () => {
  const app = await openNewChat();
  const call = holdNextCall(app.backend.chat);
  await send('Hello');
  await happen(() => call.onUpdate({ text: 'Hol' }));
  await happen(() => call.reject(new BackendError('internal')));
  expect(app.stored('messages')).toMatchObject([{ status: 'failed' }]);
});

test('the context is the last 20 messages that did not fail', async () => {
  const earlier = Array.from({ length: 24 }, (_, n) => message(n));
  const app = await openChatWith([
    ...earlier,
    message(24, { status: 'sending' }),
  ]);
  expect(app.stored('messages').at(-1).status).toBe('failed');
  await send('And now?');
  expect(
    app.backend.chat.mock.lastCall[0].messages.map(({ text }) => text),
  ).toEqual([...earlier.slice(5).map(({ text }) => text), 'And now?']);
});

test('a starter fills the composer with the latest translation, but neither sends nor replaces typing', async () => {
  const app = await openApp();
  await translate('good morning');
  await openTab('AI Bot');
  await press('New chat');
  await press('Explain this grammar');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Explain this grammar: “buenos días”',
  );
  await press('At a café');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    /role-play in Spanish/,
  );
  expect(app.backend.chat).not.toHaveBeenCalled();
  await type('Message', 'My own words');
  expect(control('At a café')).toBeDisabled();
});

test('the box stops at 1,000 characters, and says so', async () => {
  await openNewChat();
  await type('Message', 'a'.repeat(1003));
  expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
  expect(screen.getByText(/3 characters left out/)).toBeOnTheScreen();
});

test('Ask tutor opens a chat about a translation, and follow-ups stay about it', async () => {
  const app = await openApp();
  await translate('good morning');
  await press('Ask tutor');
  await send('Why plural?');
  await send('Always?');
  expect(app.backend.chat.mock.lastCall[0].about).toBe(
    'good morning (buenos días)',
  );
});

test('a reply loads no image and opens no link', async () => {
  await openChatWith([
    message(1, {
      text: '![a cat](https://example.org/cat.png) [more](https://example.org)',
    }),
  ]);
  expect(screen.getByText('a cat more')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(screen.queryByRole('link')).toBeNull();
});

test("a long press offers Copy, and Speak or a card for the reply's phrases", async () => {
  const app = await openChatWith([
    message(1, { text: 'Try:\n\n- **Tengo hambre** – I am hungry' }),
  ]);
  await happen(() => fireEvent(screen.getByTestId('tutor reply'), 'longPress'));
  await press('Copy');
  expect(app.clipboard.text).toBe('Try:\n\nTengo hambre – I am hungry');

  await press('More for this reply');
  await press('Speak');
  await press(/^Tengo hambre/);
  expect(app.speaker.speak).toHaveBeenCalledWith({
    text: 'Tengo hambre',
    voiceId: 'es-ES',
    rate: 1,
  });

  await press('More for this reply');
  await press('Add to cards');
  await press(/^Tengo hambre/);
  expect(screen.getByDisplayValue('Tengo hambre')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I am hungry')).toBeOnTheScreen();
});

test('a chat can be renamed, deleted with its messages, and brought back', async () => {
  const app = await openChatWith([message(0), message(1)]);
  await press('Back');
  await press('More for Ser or estar');
  await press('Rename');
  await type('Title', ' To be ');
  await press('Save');
  await press('More for To be');
  await press('Delete');
  expect([...app.stored('conversations'), ...app.stored('messages')]).toEqual(
    [],
  );
  await press('Undo');
  expect(app.stored('conversations')).toMatchObject([{ title: 'To be' }]);
  expect(app.stored('messages')).toHaveLength(2);
});
