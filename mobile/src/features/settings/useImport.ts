import { useState } from 'react';

import { MAX_PROGRESS_FILE_BYTES, type ProgressFile } from '@/storage/progressFile';
import { ProgressFileError, type ProgressFileProblem } from '@/storage/progressFileError';
import { useServices, useStores } from '@/stores/AppContext';
import { readBackup } from '@/stores/backup';

export type ImportState =
  | { step: 'idle' | 'picking' | 'pickerFailed' | 'imported' }
  | { step: 'validating' | 'writing'; fraction: number }
  | { step: 'rejected'; problem: ProgressFileProblem }
  | { step: 'confirming' | 'writeFailed'; file: ProgressFile };

export interface ImportFlow {
  state: ImportState;
  resetImport(): void;
  chooseFile(): Promise<void>;
  importFile(file: ProgressFile): Promise<void>;
}

export function useImport(): ImportFlow {
  const { files, crashReporter, haptics } = useServices();
  const { progressStore } = useStores();
  const [state, setState] = useState<ImportState>({ step: 'idle' });
  const resetImport = (): void => setState({ step: 'idle' });

  async function chooseFile(): Promise<void> {
    const showFraction = (fraction: number): void => setState({ step: 'validating', fraction });
    setState({ step: 'picking' });
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) {
        resetImport();
        return;
      }
      showFraction(0);
      const file = await readBackup(pickedFile, MAX_PROGRESS_FILE_BYTES, showFraction);
      setState({ step: 'confirming', file });
    } catch (error) {
      if (error instanceof ProgressFileError) {
        setState({ step: 'rejected', problem: error.problem });
      } else {
        crashReporter.reportError(error);
        setState({ step: 'pickerFailed' });
      }
    }
  }

  async function importFile(file: ProgressFile): Promise<void> {
    const showFraction = (fraction: number): void => setState({ step: 'writing', fraction });
    showFraction(0);
    try {
      await progressStore.getState().importProgress(file.snapshot, showFraction);
      haptics.playHaptic('success');
      setState({ step: 'imported' });
    } catch (error) {
      crashReporter.reportError(error);
      setState({ step: 'writeFailed', file });
    }
  }

  return { state, resetImport, chooseFile, importFile };
}
