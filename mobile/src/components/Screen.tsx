import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and clears the home bar itself: a `Footer` or a `FeedbackPanel`. */
  footer?: ReactNode;
  /** Set when the content is a list that scrolls itself. */
  hasOwnScrolling?: boolean;
  /** Set inside the tabs, whose bar already clears the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, MIN_BOTTOM_PADDING);
}

export function Screen({
  header,
  footer,
  hasOwnScrolling = false,
  isTab = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-2xl flex-1 self-center">
        {header}
        {hasOwnScrolling ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
            <View
              className="grow gap-3.5 px-5 pt-1"
              style={{ paddingBottom: isTab || footer ? MIN_BOTTOM_PADDING : bottomPadding }}
            >
              {children}
            </View>
          </ScrollView>
        )}
        {footer}
      </View>
    </View>
  );
}
