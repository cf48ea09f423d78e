import { BUSY, SILENCE } from './guide';
import { LONG } from './texts';

export async function tutor({ see, tap, tapText, type, reply }) {
  await tapText(LONG.de);
  await tap('Ask tutor');
  await see('a new chat about a text', 'About this text');
  await type('Message', 'Ser or estar?');
  reply('chat', BUSY);
  await tap('Send');
  await see('a failed message', 'Failed');
  reply('chat');
  await tap('Retry');
  await see('a short chat', 'canned reply');
  reply('chat', SILENCE);
  await type('Message', 'Why?');
  await tap('Send');
  await see('waiting for a reply', 'Why?');
  await tap('Back');
  await tap('AI Bot', 'tab');
  await see('chats', 'Yesterday');
  await tap(/^More for Ich brauche/);
  await see("a chat's menu", 'Rename');
  await tap('Rename');
  await see('renaming a chat', 'Rename chat');
  await tap('Close');
  await tap(/^Ich brauche/);
  await see('a chat in many scripts', 'Dative');
  await tap('Back');
  await tapText('Ser or estar');
  await see('a chat', 'Tengo hambre');
  await tap('More for this reply');
  await see("a reply's menu", 'Add to cards');
}

export async function studying({ page, see, tap, type }) {
  await tap('Practice', 'tab');
  await see('Practice', 'Day streak');
  await tap(/^Word Cards/);
  await see('Word Cards', 'All decks');
  await tap('Study');
  await see('the front of a card', 'mercado');
  await tap('Show answer');
  await see('the back of a card', 'Good');
  for (const rating of [/^Good/, /^Again/, /^Hard/]) {
    await tap(rating);
    await tap('Show answer');
  }
  await see('a long card (de, ar)', LONG.ar);
  await tap(/^Good/);
  await tap('Show answer');
  await see('a difficult card (th, zh)', 'is difficult');
  await tap(/^Good/);
  await see('the end of a round', 'Round complete');
  await tap('Done');

  await tap(/^Spanish → English/, 'radio');
  await tap('Type', 'radio');
  await tap('Free practice');
  await type('Your answer in Spanish', 'nada');
  await see('typing an answer', 'Check');
  await tap('Check');
  await see('a typed answer', 'You typed');
  await tap('Back');
  await tap('Listen', 'radio');
  await tap('Free practice');
  await see('listening to a card', 'Listen. What');
  await tap('More for this card');
  await see("a card's menu", 'Start afresh');
  await tap('Close');
  await tap('Back');

  await tap('Quiz');
  await see('a quiz question', '0 / 10');
  for (let left = 9; left >= 0; left--) {
    await page
      .getByRole('button', { name: /^[a-z]+$/ })
      .last()
      .click();
    await tap(left ? 'Next' : 'See score');
  }
  await see("a quiz's score", 'New quiz');
}

export async function editingCards({ see, tap, type, chooseFile }) {
  await tap('Practice', 'tab');
  await tap(/^Word Cards/);
  await tap(/^German → Arabic/, 'radio');
  await tap('Quiz');
  await see('too few cards for a quiz', 'at least 4');
  await tap('Back');
  await tap('Add card');
  await type('Front side', LONG.de);
  await tap('Save');
  await see('the card editor with an error', 'Back reading');
  await tap('Back');
  await see('discarding changes', 'Discard your changes?');
  await tap('Discard');
  await tap(/^All decks/, 'radio');
  await type('Search cards', 'e');
  await see('a list of cards', LONG.de);
  await tap('Import and export');
  await see('import and export', 'Export for Anki');
  await tap(/^Import cards/);
  await chooseFile('Choose a file', 'words.csv', [0xff, 0xfe, 0x41]);
  await see('a refused file', /isn't|not UTF|UTF-16/);
  await chooseFile('Choose a file', 'words.csv', 'dog,perro\ncat,gato\nbird,');
  await see('import preview', 'I know these');
}

export async function reading({ see, tap, tapText, type, reply }) {
  await tap('Practice', 'tab');
  await tap(/^Read & Respond/);
  await tap(/^At the market/);
  await see('reader', 'Tap any word');
  await tapText('hermano');
  await see('a word in the reader', 'brother');
  await tap('Done');
  await tap('Answer 4 questions');
  await tap('Con su padre');
  await see('a wrong answer', '1 / 4');
  await tap('Show the passage');
  await see('the passage over a question', 'The passage');
  await tap('Close');
  for (const choice of ['Las manzanas', 'No hay pan', 'En autobús']) {
    await tap('Next');
    await tap(choice);
  }
  await tap('See score');
  await see("a passage's score", '2/4');
  await tap('Done');
  await tap('Back');
  await see('passages', '2/4');
  await tap(/^أحتاج/);
  await see('reader (ar)', 'Tap any word');
  await tap('Back');

  await tap('New passage');
  await see('New passage', 'Use my words');
  reply('passage', BUSY);
  await tap('Write passage');
  await see('a failed passage', 'Retry');
  reply('passage', SILENCE);
  await tap('Retry');
  await see('writing a passage', 'Writing your passage…');
  await tap('Back');
  await tap('My text');
  await type('Text to read', LONG.th);
  await see('My text', 'Open in reader');
  reply('tokens', SILENCE);
  await tap('Open in reader');
  await see('opening a text', 'Finding the words…');
}
