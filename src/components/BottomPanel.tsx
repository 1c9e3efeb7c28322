import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {StyleSheet, View, type ViewInstance} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useMeasuredHeight} from '@/hooks/useMeasuredHeight';
import {RADII, SHADOWS} from '@/theme/tokens';
import {moveFocus} from '@/utils/focus';

/** The strip of map that stays visible above a panel at peek height. */
const MIN_MAP_HEIGHT = 72;

interface Peek {
  /** Shown instead of `children`. It sets the peek height, and scrolls when it does not fit. */
  content: ReactNode;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onHeightChange: (peekHeight: number) => void;
}

interface BottomPanelProps extends PropsWithChildren {
  label: string;
  /** Distance from the top of the parent to the expanded panel. */
  topInset: number;
  header: ReactNode;
  /** Stays at the bottom edge at both heights, and handles the bottom safe area. */
  footer?: ReactNode;
  /** Omit for a panel that is always expanded. */
  peek?: Peek;
  onClose: () => void;
}

// The sheet remounts a footer whose component changes, so its content arrives by context.
const FooterContext = createContext<ReactNode>(null);

function PanelFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

/**
 * A sheet over the map that leaves the map usable. Open while mounted.
 * Put a `BottomPanelList` in `children` for content that scrolls.
 */
export function BottomPanel({
  label,
  topInset,
  header,
  footer,
  peek,
  onClose,
  children,
}: BottomPanelProps) {
  const panelRef = useRef<ViewInstance>(null);
  const hasOpenedRef = useRef(false);
  const [parentHeight, onParentLayout] = useMeasuredHeight();
  const [headerHeight, onHeaderLayout] = useMeasuredHeight();
  const [contentHeight, onContentLayout] = useMeasuredHeight();
  const [footerHeight, onFooterLayout] = useMeasuredHeight();

  const hasPeek = peek !== undefined;
  const isPeeking = hasPeek && !peek.isExpanded;
  const fixedHeight = headerHeight + footerHeight;
  const maxContentHeight = Math.max(
    0,
    parentHeight - topInset - MIN_MAP_HEIGHT - fixedHeight,
  );
  const peekHeight = fixedHeight + Math.min(contentHeight, maxContentHeight);
  // A snap point must be positive, also before the first layout.
  const snapPoints = useMemo(
    () => (hasPeek ? [Math.max(1, peekHeight), '100%'] : ['100%']),
    [hasPeek, peekHeight],
  );

  const onHeightChange = peek?.onHeightChange;
  useEffect(() => {
    if (contentHeight > 0) {
      onHeightChange?.(peekHeight);
    }
  }, [onHeightChange, contentHeight, peekHeight]);

  const handleIndexChange = (index: number) => {
    // Focusing a view that is still below the screen would scroll its ancestors.
    if (!hasOpenedRef.current) {
      hasOpenedRef.current = true;
      moveFocus(panelRef.current);
    } else {
      peek?.onExpandedChange(index === 1);
    }
  };

  const goBack = () =>
    peek?.isExpanded ? peek.onExpandedChange(false) : onClose();
  useHardwareBack(goBack);

  return (
    <View style={styles.parent} onLayout={onParentLayout}>
      <FooterContext value={<View onLayout={onFooterLayout}>{footer}</View>}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // A peek slides in when its first layout changes the snap point.
          animateOnMount={!hasPeek}
          enableDynamicSizing={false}
          index={peek?.isExpanded ? 1 : 0}
          snapPoints={snapPoints}
          topInset={topInset}
          style={styles.sheet}
          backgroundComponent={null}
          handleComponent={null}
          footerComponent={PanelFooter}
          enableOverDrag={false}
          onChange={handleIndexChange}
          onClose={onClose}>
          <View
            ref={panelRef}
            role="region"
            aria-label={label}
            tabIndex={-1}
            onAccessibilityEscape={goBack}
            className="flex-1 rounded-t-sheet bg-surface"
            style={[styles.panel, {paddingBottom: footerHeight}]}>
            <View onLayout={onHeaderLayout}>
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-divider" />
              {header}
            </View>
            {isPeeking ? (
              <ScrollView
                scrollEnabled={contentHeight > maxContentHeight}
                tabIndex={contentHeight > maxContentHeight ? 0 : -1}
                style={{maxHeight: maxContentHeight}}>
                <View onLayout={onContentLayout}>{peek.content}</View>
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </BottomSheet>
      </FooterContext>
    </View>
  );
}

const styles = StyleSheet.create({
  parent: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sheet: {...SHADOWS.floating, borderRadius: RADII.sheet},
  panel: {outlineWidth: 0},
});
