import TabPage from '../components/common/TabPage';

export default function PracticeScreen() {
  return <TabPage title="Practice">{null}</TabPage>;
}
