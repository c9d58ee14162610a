import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOUCH} from '../styles/theme';
import {AppText} from './AppText';

interface Props {
  title: string;
  note?: string;
  /** Usually a TextButton. */
  action?: ReactNode;
  children?: ReactNode;
}

export const Section = ({title, note, action, children}: Props) => (
  <View style={styles.section}>
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="note" color="quiet">
            {note}
          </AppText>
        )}
      </View>
      {action}
    </View>
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  section: {marginTop: -6},
  heading: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingVertical: 6,
  },
  content: {gap: 10},
});
