import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/stores/AppContext';

import { useStopAudioOnBlur } from '../audio/audioHooks';
import { FreeSessionIntro } from './FreeSessionIntro';
import { SessionCards } from './SessionCards';
import { getUpgradeHref, parseSessionMode } from './sessionRoutes';
import { useSessionAccess } from './useSessionAccess';

export function SessionScreen(): ReactElement {
  const { sessionStore } = useStores();
  const mode = parseSessionMode(useLocalSearchParams<{ mode?: string }>().mode);
  const access = useSessionAccess();
  const [isIntroVisible, setIsIntroVisible] = useState(access === 'free');
  const session = useStore(sessionStore, (state) => state.session);
  useStopAudioOnBlur();

  useEffect(() => {
    if (isIntroVisible) {
      return undefined;
    }
    const { startSession, closeSession } = sessionStore.getState();
    if (!startSession(mode === 'reviews')) {
      router.replace(getUpgradeHref(mode));
    }
    return closeSession;
  }, [isIntroVisible, mode, sessionStore]);

  if (isIntroVisible) {
    return <FreeSessionIntro onStart={() => setIsIntroVisible(false)} />;
  }
  return session ? <SessionCards session={session} /> : <View className="flex-1 bg-background" />;
}
