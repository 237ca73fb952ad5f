import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from '@/components/ui/layout/Box';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { useQuickT } from '@/i18n/quickT';
import { clamp } from '@/lib/range';
import { useEditorStore } from '@/store/editor';
import { posedFrame } from '@/store/posing';
import { useColors } from '@/theme/colors';
import { radius, space, textSizes, useWindowShape } from '@/theme/metrics';
import type { RowScroller } from './rowScroller';

interface Props {
  scroller: RowScroller;
  /** Where the first row starts, how high each is, and how many motors it holds. */
  rows: { top: number; height: number; gap: number; columns: number };
  /** A tile stays where it is after its own knob is let go, since the finger may come back to it. */
  hasKnobs?: boolean;
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  /** Scrolls with the rows, and is told how many motors the note counts. */
  cover?: (below: number) => ReactNode;
  children: ReactNode;
}

/** Scrolls tiles or lanes. It counts the motors below, and shows the one that an edit was about. */
export function MotorRows(props: Props) {
  const { scroller, rows, hasKnobs, style, contentStyle, cover, children } = props;
  const view = useRef({ y: 0, height: Infinity });
  const wantedId = useRef<string | null>(null);
  const [below, setBelow] = useState(0);
  const pitch = rows.height + rows.gap;
  const noteHeight = textSizes.small.lineHeight * useWindowShape().panelScale;

  function measure(change: { y?: number; height?: number }) {
    const { y, height } = Object.assign(view.current, change);
    const { motors } = useEditorStore.getState().project;
    const beyond = (foot: number) =>
      motors.length - rows.columns * Math.floor((y + foot + 1 - rows.top + rows.gap) / pitch);
    // The note also counts what it covers itself.
    setBelow(beyond(height) > 0 ? beyond(height - noteHeight) : 0);
  }

  function showWanted() {
    const { motors } = useEditorStore.getState().project;
    const index = motors.findIndex(({ id }) => id === wantedId.current);
    const { y, height } = view.current;
    if (index < 0) return measure({});
    const top = rows.top + Math.floor(index / rows.columns) * pitch;
    scroller.scrollTo(clamp(y, top + rows.height + noteHeight - height, top));
    measure({});
  }

  const show = useEffectEvent((motorId: string | null, posed: boolean) => {
    wantedId.current = posed && hasKnobs ? null : motorId;
    showWanted();
  });
  useEffect(
    () =>
      useEditorStore.subscribe(({ selection }, before) => {
        if (selection !== before.selection) show(selection.motorId, Boolean(posedFrame(before)));
      }),
    [],
  );

  return (
    <Box style={style}>
      <ScrollView
        ref={(scrollView) => scroller.attach('motors', scrollView)}
        nestedScrollEnabled
        bounces={false}
        showsVerticalScrollIndicator={false}
        tabIndex={hasKnobs ? undefined : 0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scroller.scrolled('motors', contentOffset.y);
          measure({ y: contentOffset.y });
        }}
        onLayout={({ nativeEvent }) => measure({ height: nativeEvent.layout.height })}
        onContentSizeChange={showWanted}
        contentContainerStyle={contentStyle}
      >
        {children}
        {below > 0 && cover?.(below)}
      </ScrollView>
      {below > 0 && <MoreBelow amount={below} columns={rows.columns} />}
    </Box>
  );
}

/** Spans the middle column, since a number that it covered in part would read as another. */
function MoreBelow({ amount, columns }: { amount: number; columns: number }) {
  const t = useQuickT();
  const colors = useColors();
  const share = 100 / columns;
  const place = { left: `${Math.floor(columns / 2) * share}%`, width: `${share}%` } as const;
  return (
    <Box testID="more-below" style={[styles.more, place, { backgroundColor: colors.metal }]}>
      <Icon name="down" color="card" size={14} />
      <Text size="small" bold color="card" numberOfLines={1}>
        {t('editor.moreBelow', { amount })}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  more: {
    position: 'absolute',
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    paddingRight: space.xs,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
