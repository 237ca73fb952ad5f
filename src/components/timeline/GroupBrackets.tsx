import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupCount, groupName, rangeTitle } from '@/components/ranges/groupText';
import { openGroupSheet } from '@/components/routing/editorSheets';
import { Touch } from '@/components/ui/buttons/Touch';
import { Drawing } from '@/components/ui/drawing/Drawing';
import type { MovingHandle } from '@/components/ui/drawing/moving';
import { MovingView } from '@/components/ui/drawing/MovingView';
import { roundedBox } from '@/components/ui/drawing/shape';
import { Text } from '@/components/ui/text/Text';
import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import { useQuickT } from '@/i18n/quickT';
import { placeAt, storedAt, type TimelineGroup } from '@/lib/motion/timeline';
import { clamp } from '@/lib/range';
import { useColors } from '@/theme/colors';
import { radius, space, TARGET } from '@/theme/metrics';
import type { StripProps } from './strip';
import { boundsOfRange, type Bounds } from './stripLayout';
import { BRACKET_ROW, RULER_HEIGHT, STRIP_MARGIN } from './stripSize';
import { useNearCards } from './useNearCards';

const BAR_HEIGHT = BRACKET_ROW - 2;
/** A bracket's target reaches this far over the ruler and the cards. */
const OVERHANG = (TARGET - BAR_HEIGHT) / 2;
const WORDS_WIDTH = 190;

/** The brackets over the cards that are drawn. */
export function NearBrackets(strip: StripProps) {
  const { layout, scroller } = strip;
  const near = useNearCards(strip);
  return layout.timeline.groups
    .filter(({ first, last }) => near && first <= near.last && last >= near.first)
    .map((group) => (
      <Bracket key={group.id} group={group} scroller={scroller} {...boundsOfRange(layout, group)} />
    ));
}

/** In Fit, a bracket that is too thin to tap or to read is only drawn. */
export function FitBrackets({ layout, scroller }: StripProps) {
  const colors = useColors();
  const all = layout.timeline.groups.map((group) => ({ group, ...boundsOfRange(layout, group) }));
  const thin = all
    .filter(({ width }) => width < TARGET)
    .map(({ left, width }) => roundedBox(left, 0, Math.max(1, width - 1), BAR_HEIGHT, radius.sm));
  return (
    <>
      <View style={styles.thin}>
        <Drawing
          width={layout.width}
          height={BAR_HEIGHT}
          shapes={[{ d: thin.join(''), fill: colors.text }]}
        />
      </View>
      {all
        .filter(({ width }) => width >= TARGET)
        .map((each) => (
          <Bracket key={each.group.id} scroller={scroller} {...each} />
        ))}
    </>
  );
}

interface Props extends Bounds, Pick<StripProps, 'scroller'> {
  group: TimelineGroup;
}

const Bracket = memo(function Bracket({ group, left, width, scroller }: Props) {
  const t = useQuickT();
  const colors = useColors();
  const words = useRef<MovingHandle>(null);
  const wordsWidth = Math.min(width - 2, WORDS_WIDTH);
  const pass = useAtPlayhead('dials', ({ timeline }, { elapsedMs, movedBy }) => {
    const now = storedAt(timeline, placeAt(timeline, elapsedMs));
    const inside = group.first <= now.index && now.index <= group.last;
    return inside && (movedBy === 'play' || now.pass > 1) ? now.pass : 0;
  });

  const [name, count] = [groupName(t, group), groupCount(t, group, pass)];

  // The words of a long bracket slide along it, to stay in view.
  useLayoutEffect(
    () =>
      scroller.watch((offset) =>
        words.current?.moveTo(clamp(offset - left - STRIP_MARGIN, 0, width - wordsWidth)),
      ),
    [scroller, left, width, wordsWidth],
  );

  return (
    <Touch
      testID="group-bracket"
      label={`${name} ${count}, ${rangeTitle(t, group)}`}
      onPress={() => openGroupSheet(group.id)}
      style={[styles.bracket, { left, width }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.text }]}>
        <MovingView ref={words} motion="slide" style={[styles.words, { width: wordsWidth }]}>
          <Text size="small" bold color="card" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text size="small" bold tabular color="card" style={styles.count}>
            {` ${count}`}
          </Text>
        </MovingView>
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  bracket: {
    position: 'absolute',
    top: RULER_HEIGHT - OVERHANG,
    marginLeft: STRIP_MARGIN,
    paddingVertical: OVERHANG,
    paddingHorizontal: 1,
  },
  thin: { position: 'absolute', top: RULER_HEIGHT, left: STRIP_MARGIN },
  bar: { height: BAR_HEIGHT, borderRadius: radius.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    overflow: 'hidden',
  },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
