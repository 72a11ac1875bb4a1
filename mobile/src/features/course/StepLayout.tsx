import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { CourseItem } from '@/domain/course/lesson';

import { useAutoplay } from '../audio/audioHooks';
import { VoiceHint } from '../audio/VoiceHint';
import { getItemUtterance } from './getItemUtterance';

interface StepLayoutProps extends PropsWithChildren {
  header: ReactNode;
  footer: ReactNode;
  title: string;
  item: CourseItem;
  /** Autoplay waits until this is true. */
  isAudioRevealed?: boolean;
}

export function StepLayout({
  header,
  footer,
  title,
  item,
  isAudioRevealed = true,
  children,
}: StepLayoutProps): ReactElement {
  const utterance = getItemUtterance(item);
  useAutoplay(utterance, isAudioRevealed);
  // Each step replaces the whole screen, which a screen reader does not report by itself.
  useAnnouncement(title);
  return (
    <Screen header={header} footer={footer}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <VoiceHint utterance={utterance} />
      {children}
    </Screen>
  );
}
