import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { AndroidKeyboardSpacer } from './AndroidKeyboardSpacer';

function emitKeyboardEvent(name: string) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } }));
}

it('takes the height of the keyboard on Android only', () => {
  render(<AndroidKeyboardSpacer />);

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.root?.props.style.height).toBe(Platform.select({ android: 300 }));
});

it('takes no space after the keyboard closes', () => {
  render(<AndroidKeyboardSpacer />);

  emitKeyboardEvent('keyboardDidShow');
  emitKeyboardEvent('keyboardDidHide');

  expect(screen.toJSON()).toBeNull();
});
