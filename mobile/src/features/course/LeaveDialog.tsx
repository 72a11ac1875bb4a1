import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';

interface LeaveDialogProps {
  isEnabled: boolean;
  title: string;
}

/** Asks before any navigation that removes the screen, including Android back. */
export function LeaveDialog({ isEnabled, title }: LeaveDialogProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const confirmedAction = useRef<NavigationAction>(undefined);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function closeDialog(): void {
    setBlockedAction(undefined);
  }

  function confirmLeave(): void {
    confirmedAction.current ??= blockedAction;
    closeDialog();
  }

  function dispatchConfirmedAction(): void {
    if (confirmedAction.current) {
      navigation.dispatch(confirmedAction.current);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== undefined}
      icon="door-open"
      tone="warning"
      title={title}
      message="It will start from the beginning next time."
      onDismiss={closeDialog}
      onHidden={dispatchConfirmedAction}
    >
      <Button label="Keep going" onPress={closeDialog} />
      <Button label="Leave" variant="secondary" onPress={confirmLeave} />
    </Dialog>
  );
}
