import {useIsFocused, useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {SearchButton} from '../../components/SearchField';
import {Touchable} from '../../components/Touchable';
import {usePlaceWords} from '../../language/usePlaceWords';
import {ROUTES} from '../../routes/names';
import {useNow} from '../../shared/hooks/useNow';
import {useRegion} from '../../shared/redux/hooks';
import {GUTTER, themedStyles, TOUCH, useTheme} from '../../styles/theme';

export function Masthead() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {largeType} = useTheme();
  const styles = useStyles();
  const region = usePlaceWords().shortRegion(useRegion());

  return (
    <View style={[styles.masthead, {paddingTop: insets.top + 8}]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View style={styles.bar}>
        <Touchable
          aria-label={t('region.change', {region})}
          style={styles.target}
          onPress={() => navigation.navigate(ROUTES.RegionPicker)}>
          <View style={styles.chip}>
            <Icon icon={MapPin} size={17} color="onMasthead" />
            <AppText variant="strong" color="onMasthead" maxScale={1.5}>
              {region}
            </AppText>
            <Icon icon={ChevronDown} size={17} color="onMasthead" />
          </View>
        </Touchable>
        <View style={styles.greeting}>{!largeType && <Greeting />}</View>
        <IconButton
          icon={Bell}
          color="onMasthead"
          label={t('me.reminders')}
          onPress={() => navigation.navigate(ROUTES.Reminders)}
        />
      </View>
      <SearchButton onPress={() => navigation.navigate(ROUTES.Search)} />
    </View>
  );
}

function Greeting() {
  const {t} = useTranslation();
  const hour = useNow().getHours();
  const daytime = hour < 12 ? 'morning' : 'afternoon';
  return (
    <AppText
      variant="strong"
      color="onMasthead"
      style={useStyles().greetingText}>
      {t(`home.greeting.${hour >= 4 && hour < 18 ? daytime : 'evening'}`)}
    </AppText>
  );
}

const useStyles = themedStyles(({colors}) => ({
  masthead: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
    backgroundColor: colors.masthead,
  },
  bar: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  target: {flexShrink: 1, minHeight: TOUCH, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 26,
    backgroundColor: colors.mastheadChip,
  },
  greeting: {flex: 1, alignItems: 'flex-end'},
  greetingText: {textAlign: 'right'},
}));
