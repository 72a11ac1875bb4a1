import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { findLesson } from '@/content/lessons';
import { getLessonProgress } from '@/domain/course/lessonProgress';
import { useStores } from '@/stores/AppContext';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { CourseFallbackScreen } from './CourseFallbackScreen';
import { LessonPlayer } from './LessonPlayer';

export function LessonScreen(): ReactElement {
  const lessonId = Number(useLocalSearchParams<{ id: string }>().id);
  const lesson = findLesson(lessonId);
  const state = useStore(
    useStores().progressStore,
    ({ progress }) => getLessonProgress(progress.course, lessonId).state,
  );

  if (!lesson) {
    return <NotFoundScreen />;
  }
  if (state === 'locked') {
    return (
      <CourseFallbackScreen
        icon="lock"
        tone="brand"
        title={`Lesson ${lesson.id} is locked`}
        message={`Each lesson builds on the one before. Finish lesson ${lesson.id - 1} to open “${lesson.title}”.`}
      />
    );
  }
  return <LessonPlayer key={lesson.id} lesson={lesson} />;
}
