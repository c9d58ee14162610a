import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import FoldedMap from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon, type IconShape} from '../components/Icon';
import {TAB_ROLE, Touchable} from '../components/Touchable';
import {useLanguage} from '../language/LanguageProvider';
import {themedStyles, TOUCH} from '../styles/theme';
import type {TabParams} from './names';

const ICONS: Record<keyof TabParams, IconShape> = {
  Home: House,
  PhoneBook: BookUser,
  Map: FoldedMap,
  Appointments: CalendarCheck,
  Me: CircleUser,
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  // Five English labels fill a small phone's width at their usual size.
  const maxScale = useLanguage() === 'en' ? 1 : 1.6;

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = selected ? 'brand' : 'quiet';
        const open = () => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!selected) {
            navigation.navigate(name);
          }
        };
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={selected}
            style={styles.tab}
            onPress={open}>
            <Icon icon={ICONS[name]} size={24} color={color} />
            <AppText
              variant="caption"
              color={color}
              maxScale={maxScale}
              style={!selected && styles.unselected}>
              {t(`common.tab.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  unselected: {fontWeight: '400'},
}));
