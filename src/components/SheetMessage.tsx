import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { DoubleRule } from './DoubleRule';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export interface Explanation {
  icon: IconName;
  heading: string;
  /** What to do next. */
  advice: string;
}

interface SheetMessageProps extends Explanation {
  /** The file that the message is about. */
  fileName?: string;
  /** The next steps, stacked at the bottom. */
  children: ReactNode;
}

/** The buttons at the end of a sheet, under its closing rule. */
export function SheetActions({ children }: { children: ReactNode }) {
  return (
    <View style={styles.footer}>
      <DoubleRule />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

/** A failure inside a sheet: what happened, and what to do next. */
export function SheetMessage({
  icon,
  heading,
  advice,
  fileName,
  children,
}: SheetMessageProps) {
  useAnnouncement(`${heading} ${advice}`);
  return (
    <>
      <View accessible role="alert" style={styles.message}>
        <Icon name={icon} size={32} />
        <AppText variant="heading">{heading}</AppText>
        <AppText variant="body" color="textSecondary">
          {advice}
        </AppText>
        {fileName ? (
          <AppText
            variant="mono"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {fileName}
          </AppText>
        ) : null}
      </View>
      <SheetActions>{children}</SheetActions>
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    gap: SPACING.sm,
    alignItems: 'stretch',
  },
  footer: { marginTop: SPACING.md, gap: SPACING.md },
  buttons: { gap: SPACING.sm },
});
