import {useNavigation} from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FACILITY_TYPES} from '../../../domain/contract/facility';
import type {SearchFilters} from '../../../domain/contract/search';
import {AppText} from '../../components/AppText';
import {Chip, ChipStrip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {floatingShadow} from '../../components/map/floatingShadow';
import {Touchable} from '../../components/Touchable';
import {ROUTES} from '../../routes/names';
import {GUTTER, RADIUS, themedStyles, useTheme} from '../../styles/theme';

interface Props {
  filters: SearchFilters;
  onFilters(filters: SearchFilters): void;
  showsMap: boolean;
  onToggle(): void;
}

export function MapHeader({filters, onFilters, showsMap, onToggle}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {fontScale} = useTheme();
  const styles = useStyles();
  const {type, openNow} = filters;

  return (
    <>
      <View style={[styles.bar, {marginTop: insets.top + 8}]}>
        <Touchable
          style={styles.search}
          onPress={() =>
            navigation.navigate(ROUTES.Search, {
              type,
              openNow: openNow ? 'true' : undefined,
            })
          }>
          <Icon icon={Search} size={20} color="quiet" />
          <AppText color="quiet" maxScale={1.5}>
            {t(fontScale > 1 ? 'map.search' : 'map.searchPrompt')}
          </AppText>
        </Touchable>
        <IconButton
          icon={showsMap ? List : MapIcon}
          color="quiet"
          label={t(showsMap ? 'map.showList' : 'map.showMap')}
          onPress={onToggle}
        />
      </View>
      <ChipStrip>
        <Chip
          role="checkbox"
          label={t('search.filter.openNow')}
          selected={openNow}
          onPress={() => onFilters({type, openNow: !openNow || undefined})}
        />
        {[undefined, ...FACILITY_TYPES].map(option => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={t(option ? `facility.type.${option}` : 'common.all')}
            selected={option === type}
            onPress={() => onFilters({type: option, openNow})}
          />
        ))}
      </ChipStrip>
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
    boxShadow: floatingShadow(colors),
  },
  search: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
  },
}));
