import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';
import { useToastClearance } from '@/hooks/useToastClearance';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls itself. It then gets no padding. */
  scroll?: boolean;
  /** Pass true on tab screens, where the tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  scrollRef?: Ref<ScreenScrollRef>;
}

const CONTENT_GAP = 12;

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  hasTabBar = false,
  refreshControl,
  scrollRef,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const canScrollUnderFooter = !scroll || contentHeight - GUTTER > viewportHeight;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  useToastClearance(footer ? footerHeight + bottomInset : 0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header && <View className="px-4 pb-2">{header}</View>}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + 2 * GUTTER}
          // Restoring the earlier offset would undo a scroll that the screen starts meanwhile.
          disableScrollOnKeyboardHide
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
          contentContainerStyle={{
            flexGrow: 1,
            gap: CONTENT_GAP,
            paddingHorizontal: GUTTER,
            paddingTop: 4,
            paddingBottom: GUTTER + (footer ? 0 : bottomInset),
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View className="bg-background" style={{ paddingBottom: bottomInset }}>
            {canScrollUnderFooter && <View className="absolute inset-x-0 top-0 h-px bg-track" />}
            <View
              className="gap-2 px-4 pb-3 pt-2"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
