import CardReview from '../components/study/CardReview';
import RoundSummary from '../components/study/RoundSummary';
import { useAppSelector } from '../store/hooks';
import { selectCurrentCard } from '../store/study';

interface Props {
  onBack: () => void;
}

export default function StudyScreen({ onBack }: Props) {
  const card = useAppSelector(selectCurrentCard);
  return card ? (
    <CardReview key={card.id} card={card} onBack={onBack} />
  ) : (
    <RoundSummary onBack={onBack} />
  );
}
