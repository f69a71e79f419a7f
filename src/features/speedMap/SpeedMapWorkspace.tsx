import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dialog } from '../../components/Dialog';
import { clamp } from '../../core/clamp';
import { KEYBOARD_CLEARANCE, PAGE_MARGIN, SPACING } from '../../theme';
import { GuideLink } from '../editor/GuideLink';
import { Transport } from '../transport/Transport';
import { usePlayhead } from '../transport/usePlayhead';
import { FitToTarget } from './FitToTarget';
import { PointForm } from './PointForm';
import { SpeedGraph } from './SpeedGraph';
import { SpeedMapHeading } from './SpeedMapHeading';
import { SpeedMapTopBar } from './SpeedMapTopBar';
import { useDraftExit } from './useDraftExit';
import { usePointViewport } from './usePointViewport';
import { useSubmitAction } from './useSubmitAction';

/** The graph takes the height that the rest of the screen leaves, within these limits. */
const MIN_GRAPH_HEIGHT = 236;
const MAX_GRAPH_HEIGHT = 480;
const OTHER_CONTENT_HEIGHT = 432;

export function SpeedMapWorkspace() {
  const playhead = usePlayhead();
  const { viewportControl, toggleZoom } = usePointViewport();
  const exit = useDraftExit();
  const done = useSubmitAction(exit.commitAndLeave);
  const { top, bottom } = useSafeAreaInsets();
  const graphHeight = clamp(
    useWindowDimensions().height - top - bottom - OTHER_CONTENT_HEIGHT,
    MIN_GRAPH_HEIGHT,
    MAX_GRAPH_HEIGHT,
  );

  return (
    <>
      <SpeedMapTopBar
        isZoomed={viewportControl.isZoomed}
        onToggleZoom={toggleZoom}
        onCancel={exit.requestCancel}
        onDone={done.submit}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={{ marginBottom: bottom }}
      >
        <SpeedMapHeading />
        <SpeedGraph
          playhead={playhead}
          viewportControl={viewportControl}
          height={graphHeight}
        />
        <View style={styles.panel}>
          <Transport playhead={playhead} />
          <View style={styles.form}>
            <PointForm key={done.fieldKey} />
          </View>
          <FitToTarget />
          <GuideLink guideId="speedMap" text="How Speed Map works" />
        </View>
      </KeyboardAwareScrollView>
      <Dialog
        isVisible={exit.isConfirmingDiscard}
        title="Discard your changes?"
        message="The track goes back to how it was before you opened the Speed Map."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={exit.discardAndLeave}
        onCancel={exit.resumeEditing}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: PAGE_MARGIN },
  form: { paddingVertical: SPACING.sm },
});
