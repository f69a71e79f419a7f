import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  LINE_WIDTH,
  PAGE_MARGIN,
  SPACING,
  useColors,
} from '../theme';
import { AppText } from './AppText';
import { Notices } from './Notices';
import { useBottomPadding } from './Screen';
import { TextButton } from './TextButton';
import { useLatestRef } from './useLatestRef';

/** Height of the drag indicator, the title row and a strip of the screen behind the sheet. */
const RESERVED_HEIGHT = 100;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for Close, the backdrop, a swipe down and Android's back button. The sheet stays until `isVisible` is false. */
  onRequestClose(): void;
  /** Called when the sheet has left the screen. */
  onHidden?(): void;
  /** Scrolls when it is too tall. A Dialog over the sheet must be one of these children. */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onRequestClose,
  onHidden,
  children,
}: SheetProps) {
  const styles = useStyles();
  const colors = useColors();
  const sheetRef = useRef<ActionSheetRef>(null);
  const onRequestCloseRef = useLatestRef(onRequestClose);
  const isVisibleRef = useLatestRef(isVisible);
  const [contentHeight, setContentHeight] = useState(0);
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const maxHeight =
    useWindowDimensions().height -
    useSafeAreaInsets().top -
    keyboardHeight -
    RESERVED_HEIGHT;
  const isScrollable = contentHeight > maxHeight;
  const paddingBottom = useBottomPadding();

  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isVisible]);

  function handleCloseRequest() {
    onRequestCloseRef.current();
    return false;
  }

  function handleHidden() {
    if (isVisibleRef.current) {
      // The sheet was requested again during its closing animation.
      sheetRef.current?.show();
    } else {
      onHidden?.();
    }
  }

  return (
    <ActionSheet
      ref={sheetRef}
      // The sheet's drag gesture would take vertical drags from the scroll view.
      gestureEnabled={!isScrollable}
      headerAlwaysVisible
      overdrawEnabled={false}
      drawUnderStatusBar={false}
      useBottomSafeAreaPadding={false}
      disableElevation
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': `Close ${title}` }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={<Notices />}
      onRequestClose={handleCloseRequest}
      onClose={handleHidden}
    >
      <View style={styles.titleRow}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <TextButton label="Close" align="right" onPress={onRequestClose} />
      </View>
      <ScrollView
        style={{ maxHeight }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        scrollEnabled={isScrollable}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    backgroundColor: colors.background,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderTopWidth: LINE_WIDTH,
    borderTopColor: colors.divider,
  },
  indicator: {
    width: 36,
    height: 2,
    marginTop: 12,
    marginBottom: SPACING.sm,
    borderRadius: 0,
    backgroundColor: colors.inactive,
  },
  titleRow: {
    paddingHorizontal: PAGE_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
}));
