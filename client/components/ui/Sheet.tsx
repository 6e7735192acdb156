import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useId, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS } from '@/constants/layout';
import { useRegisterSheet } from '@/context/OpenSheetsContext';
import { useTheme } from '@/context/ThemeContext';
import { useToastLayout } from '@/context/ToastContext';
import { useBackHandler } from '@/hooks/useBackHandler';

import { AccessibilityLayer } from './AccessibilityLayer';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  /** Called when the user closes the sheet. It must set `visible` to false. */
  onClose: () => void;
  /** Called once the sheet has slid into view, which is the time to focus a field. */
  onOpen?: () => void;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

const DRAG_THRESHOLD = 10;
/** The sheet's only snap point. */
const OPEN_INDEX = 0;

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** A modal bottom sheet, as tall as its content. Content that exceeds the screen scrolls. */
export function Sheet({ visible, onClose, onOpen, title, subtitle, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { dismissActionToast } = useToastLayout();
  const registerSheet = useRegisterSheet();
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useBackHandler(visible, onClose, { isOverlay: true });

  useEffect(() => {
    if (!visible) return;
    // The toast's action would be drawn over a tall sheet's close button.
    dismissActionToast();
    return registerSheet(sheetId);
  }, [visible, sheetId, dismissActionToast, registerSheet]);

  useEffect(() => {
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    Keyboard.dismiss();
    if (visible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [visible]);

  function handleDismiss() {
    // The modal also reports dismissals that were requested through `visible`.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    Keyboard.dismiss();
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={(index) => index === OPEN_INDEX && onOpen?.()}
      onDismiss={handleDismiss}
      stackBehavior="push"
      // By default a drag in any direction activates, and cancels a drag along a chart.
      activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
      // Not `topInset`, which puts a full sheet at position 0. Under reduced motion the library
      // ignores a move to that position, so a sheet whose content grows would stay cut off.
      maxDynamicContentSize={windowHeight - insets.top - GUTTER}
      // The default merges all the content into one element for VoiceOver.
      accessible={false}
      // The library labels the content, background and handle as sliders, which they are not.
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Container}
      backgroundComponent={Background}
      handleComponent={Handle}
      backdropComponent={Backdrop}
    >
      <SheetScrollView>
        <AccessibilityLayer
          sheetId={sheetId}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
        >
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </AccessibilityLayer>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver out of the screen below. `accessibilityViewIsModal` hides only sibling views. */
function Container({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, borderRadius: RADIUS.sheet };
  return <View testID="sheet-background" style={[style, surfaceStyle, { pointerEvents }]} />;
}

function Handle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-track" />
    </View>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      // A tap outside that is meant to hide the keyboard must not discard what was typed.
      pressBehavior={isKeyboardVisible ? OPEN_INDEX : 'close'}
      onPress={() => Keyboard.dismiss()}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}
