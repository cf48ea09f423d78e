import { memo } from 'react';
import { useLinks, type LanguageRequest } from '../../hooks/useLinks';
import { sourceLabel } from '../../text/labels';
import { Row, type Glyph } from '../ui';

type Props = LanguageRequest & { glyph: Glyph };

/** A row that shows a language and opens the picker. */
export default memo(function LanguageRow({ glyph, ...request }: Props) {
  const { pickLanguage } = useLinks();
  return (
    <Row
      glyph={glyph}
      label={request.title}
      description={sourceLabel(request.selected)}
      onPress={() => pickLanguage(request)}
    />
  );
});
