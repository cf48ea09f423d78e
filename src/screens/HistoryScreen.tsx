import SavedItems from '../components/saved/SavedItems';
import { Page } from '../components/ui';

interface Props {
  onBack: () => void;
}

export default function HistoryScreen({ onBack }: Props) {
  return (
    <Page fixed title="History" onBack={onBack}>
      <SavedItems list="inHistory" />
    </Page>
  );
}
