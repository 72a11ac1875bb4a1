import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Tone } from '@/theme/tones';

import { describeFileProblem } from './describeFileProblem';
import { ImportComparison } from './ImportComparison';
import { TaskProgress } from './TaskProgress';
import { useImport, type ImportFlow, type ImportState } from './useImport';

const TITLE = 'Import progress';
const ICON = 'file-import';
const FAILURE_STYLE = { icon: 'triangle-exclamation', tone: 'danger' } as const;

interface DialogHeading {
  icon: string;
  tone?: Tone;
  title: string;
  message: string;
}

function getDialogHeading(state: ImportState): DialogHeading {
  switch (state.step) {
    case 'idle':
    case 'picking':
      return {
        icon: ICON,
        title: TITLE,
        message:
          'Choose a file made with Export progress. You’ll see what it holds before anything changes.',
      };
    case 'validating':
      return { icon: ICON, title: TITLE, message: 'Nothing changes until you confirm.' };
    case 'pickerFailed':
      return {
        ...FAILURE_STYLE,
        title: 'Couldn’t open your files',
        message: 'Nothing has changed. Try again.',
      };
    case 'rejected':
      return {
        ...FAILURE_STYLE,
        title: 'File not recognised',
        message: `${describeFileProblem(state.problem)} Nothing has changed.`,
      };
    case 'confirming':
      return {
        icon: ICON,
        title: 'Replace your progress?',
        message: 'The file replaces the progress and settings on this phone. Your plan stays.',
      };
    case 'writing':
      return { icon: ICON, title: TITLE, message: 'Keep Moasori open until this finishes.' };
    case 'writeFailed':
      return {
        ...FAILURE_STYLE,
        title: 'Couldn’t import',
        message: 'Nothing has changed. Check that your phone has free space, then try again.',
      };
    case 'imported':
      return {
        icon: 'circle-check',
        tone: 'success',
        title: 'Progress imported',
        message: 'Your words, reviews, lessons and settings are back.',
      };
  }
}

interface ImportStepProps {
  flow: ImportFlow;
  onClose(): void;
}

function ImportStep({ flow, onClose }: ImportStepProps): ReactElement {
  const { state, chooseFile, importFile } = flow;
  const cancelButton = (
    <Button
      label="Cancel"
      variant="secondary"
      isDisabled={state.step === 'picking'}
      onPress={onClose}
    />
  );
  switch (state.step) {
    case 'validating':
      return <TaskProgress label="Checking the file…" fraction={state.fraction} />;
    case 'writing':
      return <TaskProgress label="Importing…" fraction={state.fraction} />;
    case 'imported':
      return <Button label="Done" onPress={onClose} />;
    case 'confirming':
    case 'writeFailed':
      return (
        <>
          <ImportComparison file={state.file} />
          <Button
            label="Replace progress"
            variant="danger"
            onPress={() => void importFile(state.file)}
          />
          {cancelButton}
        </>
      );
    default:
      return (
        <>
          <Button
            label={state.step === 'rejected' ? 'Choose another file' : 'Choose file'}
            isBusy={state.step === 'picking'}
            onPress={() => void chooseFile()}
          />
          {cancelButton}
        </>
      );
  }
}

/** One dialog stays open through every step: iOS cannot present the picker while a modal closes. */
export function ImportRow(): ReactElement {
  const flow = useImport();
  const [isOpen, setIsOpen] = useState(false);
  const heading = getDialogHeading(flow.state);
  const announcement = heading.title === TITLE ? undefined : `${heading.title}\n${heading.message}`;

  useAnnouncement(announcement);

  function dismissDialog(): void {
    if (!['picking', 'validating', 'writing'].includes(flow.state.step)) {
      setIsOpen(false);
    }
  }

  return (
    <>
      <Row
        icon={ICON}
        title={TITLE}
        subtitle="Bring back an exported file."
        onPress={() => setIsOpen(true)}
      />
      <Dialog isVisible={isOpen} {...heading} onDismiss={dismissDialog} onHidden={flow.resetImport}>
        <ImportStep flow={flow} onClose={dismissDialog} />
      </Dialog>
    </>
  );
}
