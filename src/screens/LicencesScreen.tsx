import { Page } from '../components/ui';

interface Props {
  onBack: () => void;
}

export default function LicencesScreen({ onBack }: Props) {
  return (
    <Page title="Licences" onBack={onBack}>
      {null}
    </Page>
  );
}
