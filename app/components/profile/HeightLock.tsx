import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/**
 * Keeps its last height while `isLocked`. A list holds its position only when rows change, so a
 * banner that appeared above the screen would otherwise move what the user is reading.
 */
export function HeightLock({
  isLocked,
  style,
  onLayout,
  ...viewProps
}: ViewProps & { isLocked: boolean }): ReactNode {
  const [height, setHeight] = useState<number>();
  return (
    <View
      {...viewProps}
      style={[style, isLocked && [styles.locked, { height }]]}
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({ locked: { overflow: 'hidden' } });
