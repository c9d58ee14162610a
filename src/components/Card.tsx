import {Children, Fragment, isValidElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADIUS, themedStyles} from '../styles/theme';

export const CARD_PADDING = 14;

export function Card({style, ...props}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

/** A card of rows with a line between each two. */
export function RowsCard({children, style, ...props}: ViewProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.rows, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = themedStyles(({colors}) => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: CARD_PADDING,
    gap: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  rows: {paddingVertical: 0, gap: 0},
  divider: {height: 1, backgroundColor: colors.line},
}));
