import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useServices, useStores } from '@/stores/AppContext';
import { FONT_FAMILIES, FONT_SIZES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { navigateHome } from '../shell/navigation';
import { AndroidKeyboardSpacer } from './AndroidKeyboardSpacer';

const ICON = 'trash-can';
const CONFIRMATION_WORD = 'ERASE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

type EraseStep = 'idle' | 'erasing' | 'failed' | 'erased';

export function EraseRow(): ReactElement {
  const colors = useColors();
  const { crashReporter } = useServices();
  const { progressStore } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<EraseStep>('idle');
  const [typedText, setTypedText] = useState('');
  const isCommitted = step === 'erasing' || step === 'erased';

  function openDialog(): void {
    setTypedText('');
    setStep('idle');
    setIsOpen(true);
  }

  function dismissDialog(): void {
    if (!isCommitted) {
      Keyboard.dismiss();
      setIsOpen(false);
    }
  }

  async function eraseProgress(): Promise<void> {
    Keyboard.dismiss();
    setStep('erasing');
    try {
      await progressStore.getState().eraseProgress();
      AccessibilityInfo.announceForAccessibility('Progress erased');
      setStep('erased');
      setIsOpen(false);
    } catch (error) {
      crashReporter.reportError(error);
      setStep('failed');
    }
  }

  return (
    <>
      <Row
        icon={ICON}
        tone="danger"
        title="Erase all progress"
        subtitle="Start again from nothing."
        onPress={openDialog}
      />
      <Dialog
        isVisible={isOpen}
        icon={ICON}
        tone="danger"
        title="Erase all progress?"
        message="Your words, reviews, lessons and streak are deleted for good. Your settings and plan stay."
        onDismiss={dismissDialog}
        onHidden={() => step === 'erased' && navigateHome()}
      >
        {step === 'failed' && (
          <Notice
            isAnnounced
            tone="danger"
            icon="triangle-exclamation"
            title="Couldn’t erase"
            message="Nothing has changed. Check that your phone has free space, then try again."
          />
        )}
        <View className="gap-1.5">
          <AppText aria-hidden variant="caption" weight="bold">
            {FIELD_LABEL}
          </AppText>
          <TextInput
            accessibilityLabel={FIELD_LABEL}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            returnKeyType="done"
            maxFontSizeMultiplier={2}
            readOnly={isCommitted}
            value={typedText}
            onChangeText={setTypedText}
            className="min-h-14 rounded-tile border-2 border-muted bg-background px-4"
            style={{
              color: colors.ink,
              fontFamily: FONT_FAMILIES.bold,
              fontSize: FONT_SIZES.label,
            }}
          />
        </View>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={isCommitted}
            onPress={dismissDialog}
            className="grow"
          />
          <Button
            label="Erase"
            variant="danger"
            // A keyboard's suggestion adds a space after the word.
            isDisabled={typedText.trim() !== CONFIRMATION_WORD}
            isBusy={isCommitted}
            onPress={() => void eraseProgress()}
            className="grow"
          />
        </View>
        <AndroidKeyboardSpacer />
      </Dialog>
    </>
  );
}
