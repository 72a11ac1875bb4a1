import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { RaisedPressable } from '@/components/RaisedPressable';
import { TONES, type Tone } from '@/theme/tones';

interface CourseLinkProps {
  href: Href;
  icon: string;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function CourseLink({ href, icon, tone, title, subtitle }: CourseLinkProps): ReactElement {
  return (
    <RaisedPressable
      accessibilityLabel={`${title}. ${subtitle}`}
      onPress={() => router.navigate(href)}
      faceClassName={`flex-row items-center gap-3 rounded-card py-3 pl-3 pr-5 ${TONES.neutral.outlineClassName}`}
    >
      <IconBadge icon={icon} tone={tone} size={48} />
      <View className="flex-1">
        <AppText variant="label" weight="heavy">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" size={16} />
    </RaisedPressable>
  );
}
