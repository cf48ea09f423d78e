import Eye from 'lucide-react-native/icons/eye';
import { memo, useState } from 'react';
import { Group, Icon, Row, RowContent } from '../ui';

interface Props {
  words: string[];
  meanings: ReadonlyMap<string, string>;
}

/** A meaning stays hidden until it is asked for, so that the list tests recall. */
export default memo(function OwnWordList({ words, meanings }: Props) {
  const [revealed, setRevealed] = useState<string[]>([]);
  return words.length === 0 ? null : (
    <Group
      caption="Your words in this text"
      footnote="Recall each meaning, then tap to check it."
    >
      {words.map(word =>
        revealed.includes(word) ? (
          <RowContent
            key={word}
            label={word}
            description={meanings.get(word)}
          />
        ) : (
          <Row
            key={word}
            label={word}
            onPress={() => setRevealed([...revealed, word])}
          >
            <Icon glyph={Eye} tone="secondary" />
          </Row>
        ),
      )}
    </Group>
  );
});
