import { Canvas, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { createBarsPath, getBarCount } from '../../components/drawing';
import { JobProgress } from '../../components/JobProgress';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { getResultOutline } from '../../core/thumbnail';
import type { TimedProgress } from '../../export/runInForeground';
import { selectOpenProject, selectTimeMap } from '../../store/editorSelectors';
import { cancelExport } from '../../store/exportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useColors } from '../../theme';
import { formatTimeLeft } from './exportText';

const WAVEFORM_HEIGHT = 56;

/** The result's waveform, filled up to `fraction`. */
function ProgressWaveform({ fraction }: { fraction: number }) {
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth();
  const { thumbnailPeaks } = useAppSelector(selectOpenProject);
  const timeMap = useAppSelector(selectTimeMap);
  const bounds = useMemo(
    () => ({ x: 0, y: 0, width, height: WAVEFORM_HEIGHT }),
    [width],
  );
  const bars = useMemo(
    () =>
      createBarsPath(
        getResultOutline(thumbnailPeaks, timeMap, getBarCount(bounds.width)),
        bounds,
      ),
    [thumbnailPeaks, timeMap, bounds],
  );
  return (
    <View aria-hidden onLayout={handleLayout}>
      <Canvas style={{ height: WAVEFORM_HEIGHT }}>
        <Path path={bars} color={colors.divider} />
        <Path
          path={bars}
          color={colors.textPrimary}
          clip={{ ...bounds, width: width * fraction }}
        />
      </Canvas>
    </View>
  );
}

export function ExportProgress({
  fileName,
  fraction,
  remainingMs,
}: TimedProgress & { fileName: string }) {
  const dispatch = useAppDispatch();
  return (
    <JobProgress
      label="Export progress"
      fraction={fraction}
      fileName={fileName}
      statusText={formatTimeLeft(remainingMs)}
      onCancel={() => dispatch(cancelExport())}
    >
      <ProgressWaveform fraction={fraction} />
    </JobProgress>
  );
}
