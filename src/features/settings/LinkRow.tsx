import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow } from '../../components/FormSection';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme';

interface LinkRowProps {
  label: string;
  text: string;
  icon?: IconName;
  note?: string;
  noteColor?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

/** A form row whose whole value is a button. */
export function LinkRow({
  label,
  text,
  icon = 'chevron-right',
  note,
  noteColor,
  disabled,
  onPress,
}: LinkRowProps) {
  const color = disabled ? 'inactive' : 'textPrimary';
  return (
    <FormRow label={label} note={note} noteColor={noteColor}>
      <Touchable
        aria-label={text}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        <AppText variant="heading" color={color} style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} size={20} color={color} />
      </Touchable>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
