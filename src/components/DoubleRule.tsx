import { View } from 'react-native';
import { createThemedStyles, LINE_WIDTH } from '../theme';

/** The thin and thick line that closes a form, like a score's final bar line. */
export function DoubleRule() {
  return <View style={useStyles().rule} />;
}

const useStyles = createThemedStyles(colors => ({
  rule: {
    height: 6,
    borderTopWidth: LINE_WIDTH,
    borderBottomWidth: 2 * LINE_WIDTH,
    borderColor: colors.textPrimary,
  },
}));
