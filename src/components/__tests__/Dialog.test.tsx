import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Dialog } from '../Dialog';

test('closes without an animation, so that a Sheet beneath it can close on iOS', () => {
  const props = {
    title: 'Stop exporting?',
    confirmLabel: 'Stop export',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<Dialog {...props} isVisible />);

  screen.rerender(<Dialog {...props} isVisible={false} />);

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});
