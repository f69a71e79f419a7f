import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <Icon
        name={icon}
        size={size}
        color={touchableProps.disabled ? 'inactive' : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
