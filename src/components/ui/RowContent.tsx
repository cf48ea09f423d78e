import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';
import type { Glyph } from './Icon';
import IconTile, { type TintedTone } from './IconTile';

export interface RowContentProps {
  label: string;
  description?: string;
  glyph?: Glyph;
  /** Of the icon's tile. */
  tone?: TintedTone;
  danger?: boolean;
  /** Cuts the label and the description to this many lines each. */
  lines?: number;
  /** Stands at the end of the row. */
  children?: ReactNode;
}

/** The look of a row, for rows that are tapped and rows that are not. */
export default memo(function RowContent({
  label,
  description,
  glyph,
  danger,
  tone = danger ? 'danger' : 'accent',
  lines,
  children,
}: RowContentProps) {
  return (
    <View style={styles.row}>
      {glyph && <IconTile glyph={glyph} tone={tone} />}
      <View style={styles.texts}>
        <AppText
          variant="strong"
          tone={danger ? 'danger' : 'text'}
          numberOfLines={lines}
        >
          {label}
        </AppText>
        {!!description && (
          <AppText variant="small" tone="secondary" numberOfLines={lines}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
});
