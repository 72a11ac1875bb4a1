import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { useSettings } from '@/stores/useProgress';
import { FONT_FAMILIES, FONT_SIZES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const TAB_BAR_HEIGHT = 68;

const TABS = [
  { name: 'index', title: 'Home', icon: 'house' },
  { name: 'course', title: 'Course', icon: 'shapes' },
  { name: 'words', title: 'Words', icon: 'book' },
  { name: 'progress', title: 'Progress', icon: 'chart-simple' },
];

function TabIcon({ icon, isFocused }: { icon: string; isFocused: boolean }): ReactElement {
  return (
    <View
      className={`h-8 w-14 items-center justify-center overflow-hidden rounded-xl ${isFocused ? 'bg-success-tint' : ''}`}
    >
      <Icon name={icon} color={isFocused ? 'success-text' : 'muted'} />
    </View>
  );
}

export function TabsLayout(): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { hasSeenWelcome } = useSettings();

  if (!hasSeenWelcome) {
    return <Redirect href="/welcome" />;
  }
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors['success-text'],
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.bold,
          fontWeight: 'normal',
          fontSize: FONT_SIZES.small,
          marginTop: 4,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 4,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderTopWidth: 2,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}
