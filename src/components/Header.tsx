import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, themedStyles, TOUCH} from '../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

const MAX_SCALE = 1.5;

interface Props {
  title?: string;
  /** A tab's header has a larger title and no way back. */
  tab?: boolean;
  /** Takes the title's place, as Search's box does. */
  centre?: ReactNode;
  right?: ReactNode;
  /** Goes below the bar, edge to edge. */
  children?: ReactNode;
}

export function Header({title, tab, centre, right, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.header,
        !children && styles.ruled,
        {paddingTop: insets.top},
      ]}>
      <View style={[styles.bar, tab && styles.tabBar]}>
        {!tab && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.middle}>
          {centre}
          {title !== undefined && (
            <AppText
              role="heading"
              variant={tab ? 'figure' : 'title'}
              maxScale={MAX_SCALE}>
              {title}
            </AppText>
          )}
        </View>
        {right}
      </View>
      {children}
    </View>
  );
}

/** An action in words, for the header's `right`. */
export const HeaderButton = ({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) => (
  <Touchable style={useStyles().button} onPress={onPress}>
    <AppText variant="label" color="brand" maxScale={MAX_SCALE}>
      {label}
    </AppText>
  </Touchable>
);

const useStyles = themedStyles(({colors}) => ({
  header: {backgroundColor: colors.card},
  // Without the line, a card that scrolls under the title merges with it.
  ruled: {borderBottomWidth: 1, borderBottomColor: colors.line},
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 2,
    paddingRight: GUTTER,
    paddingVertical: 6,
  },
  tabBar: {paddingLeft: GUTTER},
  middle: {flex: 1},
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
