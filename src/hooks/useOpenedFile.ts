import { useState } from 'react';
import { useAnnouncement } from '../components/ui';
import type { OpenedFile, Opening } from '../store/files';
import { useAppDispatch } from '../store/hooks';
import { FileRefusal } from '../text/fileText';

interface State<Content> {
  file?: OpenedFile<Content>;
  refusal?: string;
  isOpening?: boolean;
}

/** The file that a screen is about to take in, or why it can't. */
export function useOpenedFile<Content>() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<State<Content>>({});
  useAnnouncement(state.refusal);

  async function open(opening: Opening<Content>) {
    setState({ isOpening: true });
    try {
      setState({ file: await dispatch(opening) });
    } catch (error) {
      setState({
        refusal:
          error instanceof FileRefusal
            ? error.message
            : "Couldn't open that file. Save a copy on this phone, and try again.",
      });
    }
  }

  return { ...state, open, close: () => setState({}) };
}
