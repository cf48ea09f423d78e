import Clock from 'lucide-react-native/icons/clock';
import ServerNotice from '../components/common/ServerNotice';
import TabPage from '../components/common/TabPage';
import OutcomeView from '../components/result/OutcomeView';
import Composer from '../components/translate/Composer';
import PairBar from '../components/translate/PairBar';
import StartingPoints, {
  type StartingPointsProps,
} from '../components/translate/StartingPoints';
import { IconButton } from '../components/ui';
import { choosePair } from '../store/composer';
import { useAppDispatch, useAppSelector } from '../store/hooks';

interface Props extends StartingPointsProps {
  onHistory: () => void;
}

export default function TranslateScreen({
  onHistory,
  ...startingPoints
}: Props) {
  const dispatch = useAppDispatch();
  const hasOutcome = useAppSelector(
    state => !!state.translate.outcomes.translate,
  );
  return (
    <TabPage
      title="Wayword"
      leading={<IconButton glyph={Clock} label="History" onPress={onHistory} />}
    >
      <PairBar />
      <Composer />
      <ServerNotice engine="translate" />
      {hasOutcome ? (
        <OutcomeView
          surface="translate"
          onTarget={target => dispatch(choosePair({ target }))}
        />
      ) : (
        <StartingPoints {...startingPoints} />
      )}
    </TabPage>
  );
}
