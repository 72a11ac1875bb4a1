import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';

/**
 * Lifts a dialog's content above the keyboard. react-native-modal does that on iOS only, and
 * Android does not resize a window that is drawn edge to edge.
 */
export function AndroidKeyboardSpacer(): ReactElement | null {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return Platform.OS === 'android' && height > 0 ? <View style={{ height }} /> : null;
}
