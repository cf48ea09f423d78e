import TabPage from '../components/common/TabPage';

export default function ScanScreen() {
  return <TabPage title="Scan">{null}</TabPage>;
}
