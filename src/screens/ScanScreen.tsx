import TabPage from '../components/common/TabPage';
import NoCamera from '../components/scan/NoCamera';
import NoTextSheet from '../components/scan/NoTextSheet';
import ReviewSheet from '../components/scan/ReviewSheet';
import Viewfinder from '../components/scan/Viewfinder';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useAppSelector } from '../store/hooks';

export default function ScanScreen() {
  const { access, isInView } = useCameraAccess();
  const step = useAppSelector(state => state.scan.step);
  const hasNoCamera = access === 'denied' || access === 'unavailable';
  return (
    <TabPage
      fixed
      title="Scan"
      floatsToast={step.name === 'aiming' && !hasNoCamera}
    >
      {hasNoCamera && step.name === 'aiming' ? (
        <NoCamera reason={access} />
      ) : (
        <Viewfinder isInView={isInView} />
      )}
      {step.name === 'noText' && (
        <NoTextSheet hasUnreadLines={step.hasUnreadLines} />
      )}
      {step.name === 'review' && <ReviewSheet review={step} />}
    </TabPage>
  );
}
