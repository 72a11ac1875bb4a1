import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { isCoursePending } from '@/domain/progress/progress';
import { useProgress } from '@/stores/useProgress';

import { navigateBack } from '../shell/navigation';

export function FreeSessionIntro({ onStart }: { onStart(): void }): ReactElement {
  const shouldSuggestCourse = isCoursePending(useProgress().progress);
  return (
    <Screen
      header={
        <View className="py-2 pl-1.5">
          <IconButton icon="xmark" accessibilityLabel="Close" onPress={navigateBack} />
        </View>
      }
      footer={
        <Footer>
          {shouldSuggestCourse && (
            <Button label="Finish the alphabet first" onPress={() => router.dismissTo('/course')} />
          )}
          <Button
            label="Start my free session"
            variant={shouldSuggestCourse ? 'secondary' : 'primary'}
            onPress={onStart}
          />
        </Footer>
      }
    >
      <EmptyState
        icon="gift"
        title="Your free session"
        message="This one vocabulary session is free, and counts from your first answer. Later ones need an upgrade."
      />
      {shouldSuggestCourse ? (
        <Notice
          tone="warning"
          icon="shapes"
          title="Best after the alphabet"
          message="The cards are written in Korean letters, and all six lessons are free."
        />
      ) : (
        <Notice
          icon="lightbulb"
          title="How it works"
          message="Read the word, show the answer, then say how well you knew it. Each word comes back just before you would forget it."
        />
      )}
    </Screen>
  );
}
