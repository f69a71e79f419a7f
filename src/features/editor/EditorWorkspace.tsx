import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../../components/Screen';
import {
  SegmentedControl,
  type Segment,
} from '../../components/SegmentedControl';
import { clamp } from '../../core/clamp';
import type { LoopEdge } from '../../core/loop';
import { selectLoopRegion, selectTimeMap } from '../../store/editorSelectors';
import { tabSelected, type EditorTab } from '../../store/editorViewSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  createThemedStyles,
  LINE_WIDTH,
  KEYBOARD_CLEARANCE,
  PAGE_MARGIN,
  SPACING,
} from '../../theme';
import { AdvancedTab } from '../advanced/AdvancedTab';
import { KeyTab } from '../key/KeyTab';
import { LoopControls } from '../loop/LoopControls';
import { TempoTab } from '../tempo/TempoTab';
import { Transport } from '../transport/Transport';
import { usePlayhead } from '../transport/usePlayhead';
import { useViewport } from '../waveform/useViewport';
import { Waveform } from '../waveform/Waveform';
import { GuideLink } from './GuideLink';
import { ProjectHeading } from './ProjectHeading';
import { RebuildProgress } from './RebuildProgress';

const TABS: Segment<EditorTab>[] = [
  { value: 'tempo', text: 'Tempo' },
  { value: 'key', text: 'Key' },
  { value: 'advanced', text: 'Advanced' },
];
const TAB_PANELS = { tempo: TempoTab, key: KeyTab, advanced: AdvancedTab };

/** The waveform takes the height that the rest of the screen leaves, within these limits. */
const MIN_WAVEFORM_HEIGHT = 104;
const MAX_WAVEFORM_HEIGHT = 210;
const OTHER_CONTENT_HEIGHT = 706;
/** The transport is this child of the scroll view, and stays in reach while the rest scrolls. */
const STICKY_CHILD_INDICES = [2];

export function EditorWorkspace() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedTab = useAppSelector(state => state.editorView.selectedTab);
  const audio = useAppSelector(state => state.editor.audio);
  const loopRegion = useAppSelector(selectLoopRegion);
  const playhead = usePlayhead();
  const viewportControl = useViewport(
    useAppSelector(state => selectTimeMap(state).resultDurationMs),
  );
  const [selectedLoopEdge, setSelectedLoopEdge] = useState<LoopEdge>('start');
  const waveformHeight = clamp(
    useWindowDimensions().height - OTHER_CONTENT_HEIGHT,
    MIN_WAVEFORM_HEIGHT,
    MAX_WAVEFORM_HEIGHT,
  );
  const bottomPadding = useBottomPadding();
  const TabPanel = TAB_PANELS[selectedTab];

  return (
    <View style={styles.workspace}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        stickyHeaderIndices={STICKY_CHILD_INDICES}
        showsVerticalScrollIndicator={false}
      >
        <ProjectHeading />
        <Waveform
          playhead={playhead}
          viewportControl={viewportControl}
          height={waveformHeight}
          onSelectLoopEdge={setSelectedLoopEdge}
        />
        <View style={styles.transport}>
          {audio.status === 'rebuilding' ? (
            <RebuildProgress fraction={audio.fraction} />
          ) : (
            <Transport playhead={playhead} />
          )}
          {loopRegion && (
            <LoopControls
              region={loopRegion}
              selectedEdge={selectedLoopEdge}
              viewportControl={viewportControl}
              onSelectEdge={setSelectedLoopEdge}
            />
          )}
        </View>
        <View style={styles.panel}>
          <TabPanel />
          {loopRegion && <GuideLink guideId="loop" text="How Loop works" />}
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.menu, { paddingBottom: bottomPadding }]}>
        <SegmentedControl
          label="Tools"
          variant="menu"
          segments={TABS}
          value={selectedTab}
          onChange={tab => dispatch(tabSelected(tab))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  workspace: { flex: 1 },
  transport: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderBottomWidth: LINE_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  panel: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md - SPACING.xs,
  },
  // The shadow fades out the content that scrolls toward the menu.
  menu: {
    alignItems: 'center',
    backgroundColor: colors.background,
    boxShadow: `0 -4px 8px 4px ${colors.background}`,
  },
}));
