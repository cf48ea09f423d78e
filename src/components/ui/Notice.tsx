import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, useColors } from '../../theme';
import AppText from './AppText';
import Icon, { type Glyph } from './Icon';
import type { TintedTone } from './IconTile';
import Inline from './Inline';

interface Props {
  message: string;
  /** A second line, for what the user can do. */
  detail?: string;
  glyph?: Glyph;
  tone?: TintedTone;
  /** Runs from edge to edge, as a banner. */
  flush?: boolean;
  /** Stands under the message: a button, or a meter. */
  children?: ReactNode;
}

/** A message that stays in view for as long as it is true. */
export default memo(function Notice({
  message,
  detail,
  glyph = Info,
  tone = 'warning',
  flush,
  children,
}: Props) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.notice,
        flush && styles.flush,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Inline aria-live="polite">
        <Icon glyph={glyph} tone={tone} size={16} />
        <View style={styles.texts}>
          <AppText
            variant={detail ? 'smallStrong' : 'small'}
            tone={tone}
            tight={flush}
          >
            {message}
          </AppText>
          {!!detail && (
            <AppText variant="small" tone={tone}>
              {detail}
            </AppText>
          )}
        </View>
      </Inline>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.md,
  },
  flush: { paddingVertical: space.sm, borderRadius: 0 },
  texts: { flex: 1 },
});
