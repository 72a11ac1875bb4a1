import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useServices, useStores } from '@/stores/AppContext';
import { createBackup } from '@/stores/backup';

import { TaskProgress } from './TaskProgress';

const TITLE = 'Export progress';
const ICON = 'file-export';

type ExportState = { step: 'idle' | 'failed' } | { step: 'exporting'; fraction: number };

/** The dialog stays open under the share sheet: iOS cannot present one while a modal closes. */
export function ExportRow(): ReactElement {
  const { files, crashReporter } = useServices();
  const { progressStore, storageStore } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const [state, setState] = useState<ExportState>({ step: 'idle' });

  function openDialog(): void {
    setState({ step: 'idle' });
    setIsOpen(true);
  }

  function dismissDialog(): void {
    if (state.step !== 'exporting') {
      setIsOpen(false);
    }
  }

  async function exportProgress(): Promise<void> {
    const showFraction = (fraction: number): void => setState({ step: 'exporting', fraction });
    showFraction(0);
    try {
      const { repository } = storageStore.getState();
      const backup = await createBackup(
        repository,
        progressStore.getState().getNow(),
        showFraction,
      );
      await files.shareJsonFile(backup.fileName, backup.text);
      setIsOpen(false);
    } catch (error) {
      crashReporter.reportError(error);
      setState({ step: 'failed' });
    }
  }

  return (
    <>
      <Row icon={ICON} title={TITLE} subtitle="For a backup or a new phone." onPress={openDialog} />
      <Dialog
        isVisible={isOpen}
        icon={ICON}
        title={TITLE}
        message="One file holds your words, reviews, lessons and settings. Keep it somewhere other than this phone. A paid plan is restored from the store instead."
        onDismiss={dismissDialog}
      >
        {state.step === 'failed' && (
          <Notice
            isAnnounced
            tone="danger"
            icon="triangle-exclamation"
            title="Couldn’t export"
            message="Check that your phone has free space, then try again."
          />
        )}
        {state.step === 'exporting' ? (
          <TaskProgress label="Preparing your file…" fraction={state.fraction} />
        ) : (
          <>
            <Button label="Save or share file" onPress={() => void exportProgress()} />
            <Button label="Cancel" variant="secondary" onPress={dismissDialog} />
          </>
        )}
      </Dialog>
    </>
  );
}
