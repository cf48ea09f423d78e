import { memo } from 'react';
import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../ui';

interface Props {
  text: string | undefined;
  centred?: boolean;
}

/** How a text reads in Latin letters, unless Settings has readings off. */
export default memo(function Reading({ text, centred }: Props) {
  const isShown = useSetting('showReadings');
  return isShown && text ? (
    <AppText tone="secondary" centred={centred}>
      {text}
    </AppText>
  ) : null;
});
