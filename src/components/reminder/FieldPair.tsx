import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStacked} from '../useStacked';

/** A wide field beside a narrow one, or above it where they would not fit. */
export function FieldPair({children}: {children: [ReactNode, ReactNode]}) {
  return useStacked(340) ? (
    children
  ) : (
    <View style={styles.pair}>
      <View style={styles.wide}>{children[0]}</View>
      <View style={styles.narrow}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 10},
  wide: {flex: 3},
  narrow: {flex: 2},
});
