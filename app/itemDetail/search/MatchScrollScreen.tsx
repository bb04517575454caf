import {
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScrollProps } from '@/components/primitives/ScrollScreen';
import { SPACING } from '@/theme/metrics';
import { MATCH_SCREEN_POSITION, type PassageMatch } from './passageMatches';

interface Props extends PropsWithChildren {
  match: PassageMatch | undefined;
  /** The view of the block that holds `match`. */
  blockRef: RefObject<View | null>;
}

/** A scrolling screen that brings `match` into view whenever it changes. */
export function MatchScrollScreen({ match, blockRef, children }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const { author, blockIndex, position } = match ?? {};

  useEffect(() => {
    if (!contentRef.current || height === 0 || position === undefined) return;
    blockRef.current?.measureLayout(contentRef.current, (_left, top, _width, blockHeight) => {
      const y = top + position * blockHeight - MATCH_SCREEN_POSITION * height;
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }, [author, blockIndex, blockRef, height, position]);

  return (
    <ScrollView
      {...useScrollProps()}
      ref={scrollRef}
      testID="match-scroll-view"
      // Only the first height counts, or opening the keyboard would scroll back to the match.
      onLayout={({ nativeEvent }) => setHeight(height || nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
