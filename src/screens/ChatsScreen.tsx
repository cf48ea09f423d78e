import TabPage from '../components/common/TabPage';

export default function ChatsScreen() {
  return <TabPage title="AI Bot">{null}</TabPage>;
}
