import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '../components/ui';
import { space, themedStyles } from '../theme';

const TABS = {
  TranslateTab: { label: 'Translate', glyph: Languages },
  ScanTab: { label: 'Scan', glyph: ScanText },
  TutorTab: { label: 'AI Bot', glyph: MessageCircle },
  PracticeTab: { label: 'Practice', glyph: GraduationCap },
  SavedTab: { label: 'Saved', glyph: Bookmark },
};

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, glyph } = TABS[route.name as keyof typeof TABS];
        const isCurrent = index === state.index;
        const tone = isCurrent ? 'accent' : 'secondary';
        const open = () => {
          // A stack hears this, and returns to its first screen if it is the current one.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        };
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isCurrent}
            onPress={open}
            style={styles.tab}
          >
            <Icon glyph={glyph} tone={tone} size={23} />
            <AppText
              variant="caption"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
