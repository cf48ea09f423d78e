import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import { memo } from 'react';
import { MAX_MEGABYTES, MAX_ROWS } from '../../cards/files/cardFile';
import { numberLabel } from '../../text/labels';
import { Group, RowContent } from '../ui';

/** How to get cards out of the apps that people come from. */
export default memo(function ImportSources() {
  return (
    <Group
      caption="Bring your cards from"
      footnote={`You'll see a preview before anything is added. Up to ${numberLabel(MAX_ROWS)} rows or ${MAX_MEGABYTES} MB.`}
    >
      <RowContent
        glyph={Layers}
        label="Anki"
        description="Export as “Notes in Plain Text”"
      />
      <RowContent
        glyph={ClipboardPaste}
        label="Quizlet"
        description="Export a set, copy the text and paste it here"
      />
      <RowContent
        glyph={Languages}
        label="Google Translate"
        description="Export your saved phrases, then download them as CSV"
      />
      <RowContent
        glyph={FileSpreadsheet}
        label="A spreadsheet"
        description="Save as “CSV UTF-8”"
      />
    </Group>
  );
});
