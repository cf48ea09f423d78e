import { memo } from 'react';
import { AppText, Panel } from '../ui';

interface Props {
  about: string | undefined;
}

export default memo(function ChatSubject({ about }: Props) {
  return about ? (
    <Panel>
      <AppText variant="smallStrong" tone="accent">
        About this text
      </AppText>
      <AppText numberOfLines={5}>{about}</AppText>
    </Panel>
  ) : null;
});
