import Ear from 'lucide-react-native/icons/ear';
import { memo, useEffect } from 'react';
import type { Side } from '../../cards/sides';
import { useAppDispatch } from '../../store/hooks';
import { speak } from '../../store/speech';
import { StateView } from '../ui';

/** The front of the large card when studying by ear: it is read aloud, not shown. */
export default memo(function HeardFace({ text, lang }: Side) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(speak(text, lang));
  }, [text, lang, dispatch]);
  return <StateView glyph={Ear} message="Listen. What does it mean?" />;
});
