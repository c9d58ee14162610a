import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../styles/theme';

/** A wide field beside a narrow one, or above it at large type. */
export function FieldPair({children}: {children: [ReactNode, ReactNode]}) {
  return useTheme().largeType ? (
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
