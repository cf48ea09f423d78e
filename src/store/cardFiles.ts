import { toAnkiText, toCsv } from '../cards/files/exports';
import { firstSchedule, knownSchedule } from '../cards/schedule';
import { countLabel } from '../text/labels';
import type { Card, CardContent } from '../types/card';
import { earliestFirst } from '../types/fields';
import { selectCard } from './cards';
import { datedName, saveFile } from './files';
import { newRecord, saveRecords, saveWithUndo } from './records';
import { importNoted } from './slices/lastImport';
import { showToast } from './slices/toast';
import type { AppThunk, RootState } from './types';

/** Cards in one write; progress shows between writes. */
const BATCH = 1000;

function scheduled(contents: CardContent[], areKnown: boolean): Card[] {
  const now = new Date();
  return contents.map((content, index) => {
    // A millisecond apart, so that they are studied in the file's order.
    const added = new Date(now.getTime() - contents.length + index);
    return {
      ...content,
      ...newRecord(),
      ...(areKnown
        ? knownSchedule(index, contents.length, now)
        : firstSchedule(added)),
      createdAt: added.toISOString(),
    };
  });
}

/** Tells whether every card was saved. It stops at a failed write. */
export const importCards =
  (
    contents: CardContent[],
    areKnown: boolean,
    onProgress: (done: number) => void,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { tasks }) => {
    const signal = tasks.begin('import');
    const cards = scheduled(contents, areKnown);
    const ids = cards.map(card => card.id);
    dispatch(importNoted(ids));
    for (let done = 0; done < cards.length; done += BATCH) {
      onProgress(done);
      const put = { cards: cards.slice(done, done + BATCH) };
      if (!(await dispatch(saveRecords({ put }))) || signal.aborted) {
        return false;
      }
    }
    dispatch(
      showToast({
        message: `${countLabel(cards.length, 'card')} imported`,
        action: { label: 'Undo', change: { remove: { cards: ids } } },
      }),
    );
    return true;
  };

export const selectCanUndoImport = (state: RootState) =>
  state.lastImport.some(id => selectCard(state, id));

export const undoImport = (): AppThunk => (dispatch, getState) => {
  const cards = getState().lastImport;
  dispatch(saveWithUndo('Imported cards removed', { remove: { cards } }));
};

const EXPORTS = {
  anki: { extension: 'txt', mimeType: 'text/plain', write: toAnkiText },
  csv: { extension: 'csv', mimeType: 'text/csv', write: toCsv },
};

export function exportCards(cards: Card[], format: keyof typeof EXPORTS) {
  const { extension, mimeType, write } = EXPORTS[format];
  const text = write([...cards].sort(earliestFirst('createdAt')));
  return saveFile(
    { name: datedName('cards', extension), mimeType, text },
    `${countLabel(cards.length, 'card')} exported`,
  );
}
