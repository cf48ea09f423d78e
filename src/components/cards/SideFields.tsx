import { languageOf, type LanguageCode } from '@wayword/contract/languages';
import { memo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { MAX_SIDE, type CardForm } from '../../cards/content';
import Counter from '../common/Counter';
import { BoundField, Panel } from '../ui';

interface Props {
  control: Control<CardForm>;
  side: 'front' | 'back';
  label: string;
  lang: LanguageCode;
  autoFocus?: boolean;
}

/** One side of a card in the editor, with a reading where its script calls for one. */
export default memo(function SideFields({
  control,
  side,
  label,
  lang,
  autoFocus,
}: Props) {
  const [text, reading] = useWatch({ control, name: [side, `${side}Reading`] });
  const [cameWithReading] = useState(!!reading);
  const { name, scripts } = languageOf(lang);
  const { length } = text.trim();
  return (
    <Panel>
      <BoundField
        control={control}
        name={side}
        label={`${label} side`}
        placeholder={`Word or phrase in ${name}`}
        autoCapitalize="none"
        autoFocus={autoFocus}
        multiline
      />
      {length > MAX_SIDE * 0.75 && <Counter length={length} max={MAX_SIDE} />}
      {(cameWithReading || !!reading || scripts[0] !== 'Latin') && (
        <BoundField
          control={control}
          name={`${side}Reading`}
          label={`${label} reading`}
          placeholder="In Latin letters (optional)"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Panel>
  );
});
