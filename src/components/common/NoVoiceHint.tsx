import type { LanguageCode } from '@wayword/contract/languages';
import { memo } from 'react';
import { NO_VOICE } from '../../constants/messages';
import { useAppSelector } from '../../store/hooks';
import { selectHasVoice } from '../../store/speech';
import { AppText } from '../ui';

interface Props {
  lang: LanguageCode;
}

/** Says why a Speak button nearby is greyed out. */
export default memo(function NoVoiceHint({ lang }: Props) {
  const hasVoice = useAppSelector(state => selectHasVoice(state, lang));
  return hasVoice ? null : (
    <AppText variant="small" tone="secondary">
      {NO_VOICE}
    </AppText>
  );
});
