import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TILE_GAP } from '@/components/TileBoard';
import { TitleHeader } from '@/components/TitleHeader';
import { getLetters } from '@/content/letters';
import type { Letter } from '@/domain/course/letter';
import { TONES } from '@/theme/tones';

import { navigateBack } from '../shell/navigation';
import { getLetterTone } from './getLetterTone';
import { describeLetterSound, LETTER_GROUP_TITLES } from './letterText';
import { DrillRow, PlaygroundRow, useDrillLetters } from './PracticeRows';
import { useTileWidth } from './useTileWidth';

const MIN_TILE_WIDTH = 62;
const GLYPH_SIZE = 36;

interface ChartTileProps {
  letter: Letter;
}

function ChartTile({ letter }: ChartTileProps): ReactElement {
  const { outlineClassName, textColor } = TONES[getLetterTone(letter.glyph)];
  return (
    <RaisedPressable
      accessibilityLabel={`${letter.glyph}, ${describeLetterSound(letter)}`}
      onPress={() => router.navigate(`/letters/${letter.glyph}`)}
      faceClassName={`items-center rounded-tile pb-1.5 ${outlineClassName}`}
      style={{ width: useTileWidth(MIN_TILE_WIDTH) }}
    >
      <AppText isKorean allowFontScaling={false} weight="bold" size={GLYPH_SIZE} color={textColor}>
        {letter.glyph}
      </AppText>
      <AppText size={13} weight="bold" isCompact className="-mt-1 text-center">
        {letter.sound.replace(' / ', '/').replace('silent', '–')}
      </AppText>
    </RaisedPressable>
  );
}

export function LetterChartScreen(): ReactElement {
  const drillLetters = useDrillLetters();
  return (
    <Screen header={<TitleHeader title="Letter chart" onBack={navigateBack} />}>
      <RowGroup>
        {drillLetters.length > 0 && <DrillRow letters={drillLetters} />}
        <PlaygroundRow />
      </RowGroup>
      {Object.entries(LETTER_GROUP_TITLES).map(([group, title]) => (
        <View key={group} className="gap-2 pt-1">
          <AppText role="heading" variant="label" weight="heavy">
            {title}
          </AppText>
          <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
            {getLetters()
              .filter((letter) => letter.group === group)
              .map((letter) => (
                <ChartTile key={letter.glyph} letter={letter} />
              ))}
          </View>
        </View>
      ))}
    </Screen>
  );
}
