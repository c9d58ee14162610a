import {memo} from 'react';
import {Text} from 'react-native';
import {highlight} from '../../../domain/search/highlight';
import {themedStyles} from '../../styles/theme';

interface Props {
  text: string;
  query: string;
  /** Shorter matches are left plain. */
  shortest?: number;
}

/** Goes inside an AppText, and marks what the query matched. */
export const Highlighted = memo(function HighlightedText({
  text,
  query,
  shortest,
}: Props) {
  const styles = useStyles();
  return highlight(text, query, shortest).map((part, index) =>
    part.matched ? (
      <Text key={index} style={styles.match}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
});

const useStyles = themedStyles(({colors}) => ({
  match: {color: colors.brand, fontWeight: '700'},
}));
