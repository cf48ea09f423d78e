import { BUSY, SILENCE } from './guide';
import { LONG } from './texts';

export async function translating({ see, tap, tapText, type, reply }) {
  const translate = async text => {
    await type('Text to translate', text);
    await tap('Translate');
  };
  await see('Translate with recent items', 'Recent');
  await type('Text to translate', 'I need');
  await see('suggestions', 'On this phone');
  await translate('ticket');
  await see('a single word', 'Other meanings');
  await tap(/^Translate to/);
  await see('language picker', 'All languages');
  await type('Search languages', 'qqq');
  await see('no such language', 'No language has');
  await type('Search languages', 'jap');
  await tap('Japanese', 'radio');
  await translate('Where is the train station?');
  await see('a result with its reading', /eki wa/);
  await tap('Check');
  await see('Check', 'Translated back');
  await tap('Add to cards');
  await see('a toast', 'Undo');
  await tap('Show');
  await see('Show', '日本語');
  await tap('Back');
  await tap(/^Translate from/);
  await tap('Detect', 'radio');
  await translate('こんにちは。');
  await see('already in the target language', 'Already in');
  await tap(/^Translate to [A-Z]/);
  await see('a detected language', 'Detected:');
  reply('translate', BUSY);
  await translate('Good morning');
  await see('a failed translation', "wasn't translated");
  reply('translate', SILENCE);
  await tap('Retry');
  await see('translating', 'Translating…');
  await tap('Clear text');

  for (const lang of ['de', 'ar', 'th', 'zh']) {
    await tap('History');
    await tapText(LONG[lang]);
    await see(`a long result (${lang})`, 'Add to cards');
  }
  reply('word', { translation: 'need', sourceRomanization: 'xūyào' });
  await tapText('需要');
  await see('word popover', 'xūyào');
}

export async function saved({ see, tap, type }) {
  await tap('Saved', 'tab');
  await see('Favourites', LONG.de);
  await tap('History', 'radio');
  await see('History', LONG.ar);
  await tap(/^More for/);
  await see("a saved item's menu", 'Delete');
  await tap('Close');
  await tap('Clear all');
  await see('Clear all', 'Clear all history?');
  await tap('Cancel');
  await type('Search history', 'qqq');
  await see('no match in History', 'Nothing matches');
}

export async function phrasebook({ see, tap, type, reply }) {
  await tap(/^Trip phrasebook/);
  await see('phrasebook', 'Save for offline');
  reply('translate', SILENCE);
  await tap('Save for offline');
  await see('saving a phrasebook', 'Pause');
  await tap('Pause');
  reply('translate');
  await tap(/^Save (for offline|the rest)/);
  await see('a saved phrasebook', 'Ready with no connection');
  await type('Search phrases', 'toilet');
  await tap(/^Where is the toilet/);
  await see('a phrase', 'Add to cards');
}

export async function talking({ see, tap, type, reply }) {
  await tap('Mic');
  await see('listening', 'Listening…');
  await tap('Cancel');
  await tap(/^Face to face/);
  await see('Face to face', 'Tap the microphone');
  await tap('Type in English');
  await type('Message', 'Where can I buy a ticket?');
  await see('typing a turn', 'Message');
  await tap('Translate');
  await see('a turn', /billete/);
  await tap(/^Talk in Spanish/);
  await see('a spoken turn', /0:0[1-9]/);
  reply('transcribe', { text: 'Lo siento.' });
  reply('translate', BUSY);
  await tap('Stop');
  await see('a failed turn', 'Not translated');
  reply('translate');
  await tap('Retry');
  await tap('Turn to face them');
  await see('the far half turned', "I'm sorry");
}

export async function scanning({ see, tap, reply }) {
  await tap('Scan', 'tab');
  await see('viewfinder', 'Point at a sign');
  reply('ocr', SILENCE);
  await tap('Take photo');
  await see('reading a photo', 'Reading the text…');
  await tap('Cancel');
  reply('ocr', { text: '' });
  await tap('Take photo');
  await see('no text found', 'No text found');
  await tap('Retake');
  reply('ocr', { text: LONG.ar, unreadLines: 1 });
  reply('translate', { translatedText: LONG.en, detectedLang: 'ar' });
  await tap('Take photo');
  await see('review sheet', 'Detected:');
  await tap('Retake');
  reply('ocr', BUSY);
  await tap('Take photo');
  await see('a failed scan', 'Service busy');
}
