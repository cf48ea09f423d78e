import { useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { limitText } from '../store/limitText';

/** State for a text box with a limit. */
export function useLimitedText(max: number, initial = '') {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initial);
  return [
    text,
    (next: string) => setText(dispatch(limitText(text, next, max))),
  ] as const;
}
