import { Page } from '../components/ui';

interface Props {
  onBack: () => void;
  onLicences: () => void;
}

export default function AboutScreen({ onBack }: Props) {
  return (
    <Page title="About" onBack={onBack}>
      {null}
    </Page>
  );
}
