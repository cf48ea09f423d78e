import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardFile } from '../../cards/files/cardFile';
import { moveSide, sampleColumns, type Layout } from '../../cards/files/layout';
import { excerpt } from '../../text/fit';
import { space } from '../../theme';
import { AppText, Caption, Group, Row, ToggleRow, useSheets } from '../ui';
import SideLanguages from './SideLanguages';

const SIDES = [
  { side: 'front', label: 'Front' },
  { side: 'back', label: 'Back' },
] as const;

interface Props extends CardFile {
  onChange: (layout: Layout) => void;
}

/** Where the user confirms a file's columns and pair. */
export default memo(function ImportLayout({ table, layout, onChange }: Props) {
  const sheets = useSheets();
  const { columns, headerIndex } = layout;
  const options = useMemo(
    () =>
      sampleColumns(table, headerIndex).map(({ index, texts }) => ({
        index,
        name: `Column ${index + 1}`,
        sample: excerpt(texts.slice(0, 3).join(', '), 60),
      })),
    [table, headerIndex],
  );
  const choose = (side: 'front' | 'back') =>
    sheets.menu(
      `Which column is the ${side}?`,
      options.map(({ index, name, sample }) => ({
        label: name,
        description: sample,
        lines: 1,
        onPress: () => onChange(moveSide(layout, side, index)),
      })),
    );

  return (
    <>
      <Group caption="Columns">
        {SIDES.map(({ side, label }) => {
          const chosen = options.find(({ index }) => index === columns[side]);
          return (
            <Row
              key={side}
              label={label}
              description={chosen && `${chosen.name}: ${chosen.sample}`}
              lines={1}
              onPress={() => choose(side)}
            />
          );
        })}
        <ToggleRow
          label="First row is a header"
          value={layout.hasHeader}
          onChange={hasHeader => onChange({ ...layout, hasHeader })}
        />
      </Group>
      <View>
        <Caption>Front and back languages</Caption>
        <View style={styles.languages}>
          <SideLanguages
            {...layout.pair}
            onChange={pair => onChange({ ...layout, pair })}
          />
          {columns.sourceLang !== undefined && (
            <AppText variant="small" tone="secondary">
              Rows that name their own languages keep them.
            </AppText>
          )}
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({ languages: { gap: space.sm } });
