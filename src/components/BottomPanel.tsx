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
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View, type ViewInstance} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useMeasuredHeight} from '@/hooks/useMeasuredHeight';
import {RADII, SHADOWS} from '@/theme/tokens';
import {moveFocus} from '@/utils/focus';

import {ActionBar} from './ActionBar';

/** The strip of map that stays visible above a panel at peek height. */
const MIN_MAP_HEIGHT = 72;

/** The panel starts to open towards this height while its content is measured. */
const ESTIMATED_PEEK_HEIGHT = 240;

interface Peek {
  /** Shown instead of `children`. It sets the peek height, and scrolls when it does not fit. */
  content: ReactNode;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onHeightChange: (peekHeight: number) => void;
}

interface BottomPanelProps extends PropsWithChildren {
  label: string;
  /** What a screen reader says when the panel opens. Defaults to `label`. */
  title?: string;
  /** Distance from the top of the parent to the expanded panel. */
  topInset: number;
  header: ReactNode;
  /** Buttons that stay at the bottom edge at both heights. */
  footer?: ReactNode;
  /** Omit for a panel that is always expanded. */
  peek?: Peek;
  /** Fires when the panel has slid in. Until then, its list cannot scroll. */
  onOpen?: () => void;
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
  title = label,
  topInset,
  header,
  footer,
  peek,
  onOpen,
  onClose,
  children,
}: BottomPanelProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const handleRef = useRef<ViewInstance>(null);
  const [hasOpened, setHasOpened] = useState(false);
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
  const isMeasured = contentHeight > 0;
  const isOverflowing = contentHeight > maxContentHeight;
  const peekHeight = isMeasured
    ? fixedHeight + Math.min(contentHeight, maxContentHeight)
    : ESTIMATED_PEEK_HEIGHT;
  const snapPoints = useMemo(
    () => (hasPeek ? [peekHeight, '100%'] : ['100%']),
    [hasPeek, peekHeight],
  );

  const snapIndex = peek?.isExpanded ? 1 : 0;
  useEffect(() => sheetRef.current?.snapToIndex(snapIndex), [snapIndex]);

  const onHeightChange = peek?.onHeightChange;
  useEffect(() => {
    if (isMeasured) {
      onHeightChange?.(peekHeight);
    }
  }, [onHeightChange, isMeasured, peekHeight]);

  const handleOpen = useEffectEvent(() => {
    moveFocus(handleRef.current);
    onOpen?.();
  });
  useEffect(() => {
    if (!hasOpened) {
      return;
    }
    // The sheet reports its index one frame before it is drawn there.
    const frameId = requestAnimationFrame(() => handleOpen());
    return () => cancelAnimationFrame(frameId);
  }, [hasOpened]);

  const handleIndexChange = (index: number) => {
    if (!hasOpened) {
      setHasOpened(true);
    } else if (index >= 0) {
      peek?.onExpandedChange(index === 1);
    }
  };

  const goBack = () =>
    peek?.isExpanded ? peek.onExpandedChange(false) : onClose();
  useHardwareBack(goBack);

  // The shadow shows that content continues under the footer.
  const footerView = (
    <View onLayout={onFooterLayout}>
      {footer && (
        <ActionBar isFlat={isPeeking && !isOverflowing}>{footer}</ActionBar>
      )}
    </View>
  );

  return (
    <View style={styles.parent} onLayout={onParentLayout}>
      <FooterContext value={footerView}>
        <BottomSheet
          ref={sheetRef}
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enableDynamicSizing={false}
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
            role="region"
            aria-label={label}
            onAccessibilityEscape={goBack}
            className="flex-1 rounded-t-sheet bg-surface"
            style={{paddingBottom: footerHeight}}>
            <View onLayout={onHeaderLayout}>
              {/* A screen reader focuses only an accessible view, and the header may have no title yet. */}
              <View
                accessible
                ref={handleRef}
                role="group"
                aria-label={title}
                tabIndex={-1}
                style={styles.handle}>
                <View className="mt-2 h-1 w-9 self-center rounded-full bg-divider" />
              </View>
              {header}
            </View>
            {isPeeking ? (
              <ScrollView
                scrollEnabled={isOverflowing}
                tabIndex={isOverflowing ? 0 : -1}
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
  handle: {outlineWidth: 0, outlineStyle: 'solid'},
});
