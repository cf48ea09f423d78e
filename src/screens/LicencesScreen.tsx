import { paragraphs, works } from '../assets/licences.json';
import { AppText, GroupedList, Page, Row, useSheets } from '../components/ui';

interface Props {
  onBack: () => void;
}

export default function LicencesScreen({ onBack }: Props) {
  const sheets = useSheets();
  const showNotice = (work: (typeof works)[number]) =>
    sheets.open({
      title: work.name,
      render: () =>
        work.paragraphs.map((number, index) => (
          <AppText key={index} variant="small" selectable>
            {paragraphs[number]}
          </AppText>
        )),
    });

  return (
    <Page title="Licences" onBack={onBack} fixed>
      <GroupedList
        items={works}
        keyOf={work => `${work.section}/${work.name}`}
        captionOf={work => work.section}
        renderRow={work => (
          <Row
            label={work.name}
            description={work.licence}
            onPress={() => showNotice(work)}
          />
        )}
      />
    </Page>
  );
}
