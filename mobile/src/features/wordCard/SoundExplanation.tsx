import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { LetterText } from '@/components/LetterText';
import { Notice } from '@/components/Notice';
import { describeSoundChange } from '@/domain/pronunciation/describeSoundChange';
import { explainPronunciation } from '@/domain/pronunciation/explainPronunciation';
import type { SoundChange } from '@/domain/pronunciation/soundChange';
import { SOUND_GUIDE } from '@/domain/pronunciation/soundGuide';
import type { Word } from '@/domain/words/word';

import { openGuidePage } from '../guide/openGuidePage';

interface ChangeSentenceProps {
  change: SoundChange;
}

/** Leads to the guide page of the rule. An irregular change has none and is plain text. */
function ChangeSentence({ change }: ChangeSentenceProps): ReactElement {
  const { ruleId } = change;
  const sentence = describeSoundChange(change);
  if (ruleId === null) {
    return <LetterText variant="caption">{sentence}</LetterText>;
  }
  return (
    <Pressable
      role="link"
      accessibilityLabel={sentence}
      accessibilityHint={`Opens “${SOUND_GUIDE[ruleId].title}” in the sound guide`}
      onPress={() => openGuidePage(ruleId)}
      className="-my-0.5 min-h-target flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <LetterText variant="caption" className="flex-1">
        {sentence}
      </LetterText>
      <Icon name="chevron-right" size={13} color="brand-text" />
    </Pressable>
  );
}

interface SoundExplanationProps {
  word: Word;
}

export function SoundExplanation({ word }: SoundExplanationProps): ReactElement {
  const changes = explainPronunciation(word);
  if (changes.length === 0 && word.colloquialForm === undefined) {
    return <Notice tone="success" icon="check" title="Spelled as spoken" />;
  }
  return (
    <>
      {changes.length > 0 && (
        <Notice icon="lightbulb" title="Why it sounds this way">
          {changes.map((change, index) => (
            <ChangeSentence key={index} change={change} />
          ))}
        </Notice>
      )}
      {word.colloquialForm !== undefined && (
        <Notice icon="comment" title={`Often said [${word.colloquialForm}]`} />
      )}
    </>
  );
}
