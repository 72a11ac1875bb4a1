import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Android's double-tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches just after it mounts. Successive footers have a button in the same position, so
 * the second tap of a double tap would otherwise press the next one.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={{ pointerEvents: isBlocking ? 'none' : 'auto' }}>{children}</View>;
}
