import { selectIsSpeedMapActive } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { GuideLink } from '../editor/GuideLink';
import { ActiveMapPanel } from '../speedMap/ActiveMapPanel';
import { KeptMapNotice } from '../speedMap/KeptMapNotice';
import { FlatTempoPanel } from './FlatTempoPanel';

export function TempoTab() {
  return useAppSelector(selectIsSpeedMapActive) ? (
    <>
      <ActiveMapPanel />
      <GuideLink guideId="speedMap" text="How Speed Map works" />
    </>
  ) : (
    <>
      <KeptMapNotice />
      <FlatTempoPanel />
      <GuideLink guideId="tempo" text="How Tempo works" />
    </>
  );
}
