import { GuideLink } from '../editor/GuideLink';
import { FlatTempoPanel } from './FlatTempoPanel';

export function TempoTab() {
  return (
    <>
      <FlatTempoPanel />
      <GuideLink guideId="tempo" text="How Tempo works" />
    </>
  );
}
