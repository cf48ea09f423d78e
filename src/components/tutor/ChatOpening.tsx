import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetting } from '../../hooks/useSetting';
import { selectLatestForeignText } from '../../store/history';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { questionStarters, rolePlayStarters } from '../../tutor/starters';
import { AppText, Caption, Chip, Inline } from '../ui';
import ChatSubject from './ChatSubject';

interface Props {
  about: string | undefined;
  onStart: (text: string) => void;
}

/** What an empty chat shows. */
export default memo(function ChatOpening({ about, onStart }: Props) {
  const isOnline = useIsOnline();
  const latest = useAppSelector(selectLatestForeignText);
  const groups = {
    Ask: questionStarters(about ?? latest),
    'Role-play': rolePlayStarters(useSetting('learningLang')),
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View>
        <AppText role="heading" variant="heading">
          Ask your tutor
        </AppText>
        <AppText tone="secondary">
          The tutor is an AI and can be wrong. Check anything that matters.
        </AppText>
      </View>
      <ChatSubject about={about} />
      {Object.entries(groups).map(([caption, starters]) => (
        <View key={caption}>
          <Caption>{caption}</Caption>
          <Inline wrap>
            {starters.map(({ label, text }) => (
              <Chip
                key={label}
                label={label}
                disabled={!isOnline}
                onPress={() => onStart(text)}
              />
            ))}
          </Inline>
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xxl },
});
