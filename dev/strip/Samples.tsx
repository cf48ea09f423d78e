import type { MouseEvent } from 'react';
import { SAMPLE_PHRASES } from '../standIn/answers';

/** Types the phrase as a user would, since the app offers the preview no way in. */
function tryPhrase({ currentTarget: button }: MouseEvent<HTMLButtonElement>) {
  const control = (selector: string) =>
    document.querySelector<HTMLTextAreaElement>(selector);
  button.closest('details')?.removeAttribute('open');
  control('[role="tab"][aria-label="Translate"]')?.click();
  requestAnimationFrame(() => {
    control('[aria-label="Text to translate"]')?.select();
    document.execCommand('insertText', false, button.value);
  });
}

export default function Samples() {
  return (
    <>
      <p>
        These are canned in English, Spanish, Japanese, French, German, Chinese,
        Arabic and Thai. Tap one to type it:
      </p>
      {SAMPLE_PHRASES.map(phrase => (
        <button key={phrase} value={phrase} onClick={tryPhrase}>
          {phrase}
        </button>
      ))}
      <p>
        Also canned: the trip phrasebook in Spanish and Japanese, the tutor's
        starters after “Where is the station?”, and one A2 Spanish passage.
        Anything else is refused.
      </p>
    </>
  );
}
