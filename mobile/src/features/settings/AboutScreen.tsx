import Constants from 'expo-constants';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TileFan } from '@/components/TileFan';
import { TitleHeader } from '@/components/TitleHeader';

import { navigateBack } from '../shell/navigation';
import { LIBRARY_LICENSE, LIBRARY_NAMES } from './libraries';

function Paragraph({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText isCompact selectable variant="caption" color="muted">
      {children}
    </AppText>
  );
}

function KoreanName({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText isCompact isKorean variant="caption" weight="bold">
      {children}
    </AppText>
  );
}

function PrivacyGroup(): ReactElement {
  return (
    <RowGroup title="What leaves your phone">
      <Row
        icon="lock"
        tone="success"
        title="Not your progress"
        subtitle="There is no account. We never receive your progress; you decide where an export goes."
      />
      <Row
        icon="book"
        title="A word’s number"
        subtitle="Sent to our server when you press “More definitions”."
      />
      <Row
        icon="bug"
        title="Crash reports"
        subtitle="Sent to Bugsnag with the app’s version. They hold no progress, words or searches."
      />
      <Row
        icon="credit-card"
        title="Purchases"
        subtitle="They go through your phone’s app store. We never see your payment details."
      />
    </RowGroup>
  );
}

function CreditsGroup(): ReactElement {
  return (
    <RowGroup title="Credits">
      <Row icon="list-ol" tone="vowel" title="Word list">
        <Paragraph>
          From the National Institute of Korean Language’s{' '}
          <KoreanName>국제 통용 한국어 표준 교육과정</KoreanName> (2017, revised 2020), under KOGL
          Type 1.
        </Paragraph>
        <Paragraph>
          The six levels are that curriculum’s levels. TOPIK’s own word list has two bands.
        </Paragraph>
      </Row>
      <Row icon="book-open" tone="vowel" title="Dictionary">
        <Paragraph>
          Pronunciations, hanja and imported definitions are from the same institute’s{' '}
          <KoreanName>한국어기초사전</KoreanName>, under CC BY-SA 2.0 KR
          (creativecommons.org/licenses/by-sa/2.0/kr).
        </Paragraph>
      </Row>
      <Row icon="robot" tone="vowel" title="Meanings and lessons">
        <Paragraph>
          Meanings, examples, lessons and bundled definitions were written by an AI model. No native
          speaker has reviewed them, so they may contain mistakes.
        </Paragraph>
      </Row>
      <Row icon="volume-high" tone="vowel" title="Audio">
        <Paragraph>
          Words are spoken by your phone’s Korean voice. The course’s own clips are synthesized with
          eSpeak NG.
        </Paragraph>
      </Row>
      <Row icon="calendar-check" tone="vowel" title="Review timing">
        <Paragraph>
          Reviews are scheduled with FSRS, from the Open Spaced Repetition project.
        </Paragraph>
      </Row>
    </RowGroup>
  );
}

function LicensesGroup(): ReactElement {
  return (
    <RowGroup title="Licences">
      <Row title="Pretendard" subtitle="© 2021 Kil Hyung-jin. SIL Open Font License 1.1." />
      <Row
        title="Font Awesome Free"
        subtitle="© Fonticons, Inc. Icons under CC BY 4.0, font under SIL Open Font License 1.1."
      />
      <Row title="Libraries" subtitle={`Each is under the ${LIBRARY_LICENSE} License.`}>
        <Paragraph>{LIBRARY_NAMES.join('\n')}</Paragraph>
      </Row>
    </RowGroup>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<TitleHeader title="About" onBack={navigateBack} />}>
      <View className="items-center gap-1 py-2">
        <TileFan glyphs="ㅎㅏㄴ" size={60} />
        <AppText variant="title" className="mt-2">
          Moasori
        </AppText>
        <AppText color="muted" className="text-center">
          <AppText isKorean color="muted">
            모아소리
          </AppText>
          , “gathered sounds”
        </AppText>
        <AppText selectable variant="caption" color="muted">
          Version {Constants.expoConfig?.version}
        </AppText>
      </View>
      <PrivacyGroup />
      <CreditsGroup />
      <LicensesGroup />
    </Screen>
  );
}
