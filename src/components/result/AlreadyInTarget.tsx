import { languageName, type LanguageCode } from '@wayword/contract/languages';
import { memo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectOtherLanguage } from '../../store/settings';
import { AppText, Button, Panel, Revealed, useAnnouncement } from '../ui';

interface Props {
  lang: LanguageCode;
  onTarget: (target: LanguageCode) => void;
}

export default memo(function AlreadyInTarget({ lang, onTarget }: Props) {
  const other = useAppSelector(state => selectOtherLanguage(state, lang));
  const message = `Already in ${languageName(lang)}`;
  useAnnouncement(message);
  return (
    <Revealed>
      <Panel>
        <AppText variant="heading">{message}</AppText>
        <Button
          kind="tinted"
          label={`Translate to ${languageName(other)}`}
          onPress={() => onTarget(other)}
        />
      </Panel>
    </Revealed>
  );
});
