import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { TileFan } from '@/components/TileFan';
import { useStores } from '@/stores/AppContext';
import { DURATIONS_MS } from '@/theme/tokens';

const SHORT_WINDOW_HEIGHT = 700;

export function WelcomeScreen(): ReactElement {
  const { progressStore } = useStores();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  function leaveWelcome(courseSkipped: boolean): void {
    progressStore.getState().updateSettings({ hasSeenWelcome: true, courseSkipped });
    router.dismissTo(courseSkipped ? '/' : '/course');
  }

  return (
    <Screen
      footer={
        <Footer>
          <Button label="Start from the alphabet" onPress={() => leaveWelcome(false)} />
          <Button
            label="I can already read"
            variant="secondary"
            onPress={() => leaveWelcome(true)}
          />
        </Footer>
      }
    >
      <View className="grow items-center justify-center gap-3 pt-3">
        <View
          accessible
          role="img"
          accessibilityLabel="Three Korean letters join into one block"
          className={`items-center ${isShort ? 'gap-1' : 'mb-6 gap-3'}`}
        >
          <TileFan glyphs="ㅎㅏㄴ" size={isShort ? 52 : 72} />
          <Icon name="arrow-down" size={16} />
          <Animated.View entering={ZoomIn.duration(DURATIONS_MS.slow).delay(3 * DURATIONS_MS.fast)}>
            <Tile glyph="한" size={isShort ? 88 : 152} />
          </Animated.View>
        </View>
        <AppText role="heading" variant={isShort ? 'title' : 'display'} className="text-center">
          Read Korean in{'\n'}six short lessons
        </AppText>
        <AppText color="muted" className="text-center">
          Letters stack into blocks. Blocks make words. Then ten minutes a day keeps them.
        </AppText>
        <View className="mt-1 flex-row flex-wrap justify-center gap-2">
          <Badge icon="plane" label="Works offline" />
          <Badge icon="lock" label="No account" />
        </View>
      </View>
    </Screen>
  );
}
