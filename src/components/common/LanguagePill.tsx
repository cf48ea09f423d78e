import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { View } from 'react-native';
import { useLinks, type LanguageRequest } from '../../hooks/useLinks';
import { sourceLabel } from '../../text/labels';
import { corner, space, themedStyles } from '../../theme';
import { AppText, Icon, Tappable } from '../ui';

/** Shows a language and opens the picker. It fills its share of a row. */
export default memo(function LanguagePill(request: LanguageRequest) {
  const styles = useStyles();
  const { pickLanguage } = useLinks();
  const name = sourceLabel(request.selected);
  const [language, variety] = name.split(/ \(|\)/);
  return (
    <Tappable
      aria-label={`${request.title}: ${name}`}
      onPress={() => pickLanguage(request)}
      style={styles.pill}
    >
      <View style={styles.name}>
        <AppText variant="strong" tight numberOfLines={1} adjustsFontSizeToFit>
          {language}
        </AppText>
        {!!variety && (
          <AppText
            variant="caption"
            tone="secondary"
            centred
            tight
            style={styles.variety}
          >
            {variety}
          </AppText>
        )}
      </View>
      <Icon glyph={ChevronDown} tone="secondary" size={14} />
    </Tappable>
  );
});

const useStyles = themedStyles(colors => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    backgroundColor: colors.field,
  },
  name: { flexShrink: 1 },
  variety: { marginTop: -space.xs },
}));
