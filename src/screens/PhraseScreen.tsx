import ResultCard from '../components/result/ResultCard';
import { AppText, Page, Panel } from '../components/ui';
import { asTranslation } from '../translate/phrases';
import type { SavedPhrase } from '../types/phrasebook';

interface Props {
  phrase: SavedPhrase;
  onBack: () => void;
}

export default function PhraseScreen({ phrase, onBack }: Props) {
  return (
    <Page title="Phrase" onBack={onBack}>
      <Panel>
        <AppText variant="lead">{phrase.sourceText}</AppText>
        <AppText variant="small" tone="secondary">
          Machine-translated
        </AppText>
      </Panel>
      <ResultCard result={asTranslation(phrase)} />
    </Page>
  );
}
