import { Page } from '../components/ui';

interface Props {
  onBack: () => void;
}

export default function DataScreen({ onBack }: Props) {
  return (
    <Page title="Backup" onBack={onBack}>
      {null}
    </Page>
  );
}
