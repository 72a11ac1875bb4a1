import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LetterText } from '@/components/LetterText';
import type { ConceptIntroStep } from '@/domain/course/lesson';
import { isSyllable } from '@/domain/hangul/syllable';

import { BlockDiagram } from './BlockDiagram';
import { ItemRow } from './ItemRow';
import { StepFooter } from './StepFooter';
import { StepLayout } from './StepLayout';
import type { StepProps } from './stepProps';

export function ConceptIntro({
  header,
  step,
  onContinue,
}: StepProps<ConceptIntroStep>): ReactElement {
  const items = step.examples.length > 0 ? step.examples : [step];
  return (
    <StepLayout
      header={header}
      title={step.title}
      item={step}
      footer={<StepFooter label="Continue" onPress={onContinue} />}
    >
      <LetterText>{step.body}</LetterText>
      {isSyllable(step.glyph) && (
        <View className="grow justify-center">
          <BlockDiagram block={step.glyph} />
        </View>
      )}
      <View className="gap-2.5">
        {items.map((item) => (
          <ItemRow key={item.glyph} item={item} />
        ))}
      </View>
    </StepLayout>
  );
}
