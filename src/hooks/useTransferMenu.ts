import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useSheets } from '../components/ui';
import {
  exportCards,
  selectCanUndoImport,
  undoImport,
} from '../store/cardFiles';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { countLabel } from '../text/labels';
import type { Card } from '../types/card';

/** Gives the function that opens the menu for importing cards, and for exporting these. */
export function useTransferMenu(cards: Card[], onImport: () => void) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const canUndo = useAppSelector(selectCanUndoImport);
  const count = countLabel(cards.length, 'card');
  const exports = [
    {
      glyph: FileUp,
      label: 'Export for Anki',
      description: `${count} as a text file`,
      onPress: () => dispatch(exportCards(cards, 'anki')),
    },
    {
      glyph: FileSpreadsheet,
      label: 'Export as CSV',
      description: `${count} for a spreadsheet`,
      onPress: () => dispatch(exportCards(cards, 'csv')),
    },
  ];
  const undo = {
    glyph: Undo2,
    label: 'Undo last import',
    danger: true,
    onPress: () => dispatch(undoImport()),
  };
  return () =>
    sheets.menu('Import and export', [
      {
        glyph: FileDown,
        label: 'Import cards',
        description: 'From Anki, Quizlet and more',
        onPress: onImport,
      },
      ...(cards.length > 0 ? exports : []),
      ...(canUndo ? [undo] : []),
    ]);
}
