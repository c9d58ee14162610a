import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {themedStyles, TOUCH, useTheme} from '../../styles/theme';
import {Divider} from '../Card';
import {IconButton} from '../IconButton';
import {floatingShadow} from './floatingShadow';

export function ZoomButtons({onZoom}: {onZoom(by: number): void}) {
  const {t} = useTranslation();
  return (
    <View style={useStyles().control}>
      <IconButton
        icon={Plus}
        label={t('map.zoomIn')}
        onPress={() => onZoom(1)}
      />
      <Divider />
      <IconButton
        icon={Minus}
        label={t('map.zoomOut')}
        onPress={() => onZoom(-1)}
      />
    </View>
  );
}

export function RecentreButton({
  busy,
  onPress,
}: {
  busy: boolean;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={useStyles().control}>
      {busy ? (
        <ActivityIndicator
          aria-label={t('region.locating')}
          color={colors.brand}
        />
      ) : (
        <IconButton
          icon={LocateFixed}
          color="brand"
          label={t('map.recentre')}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  control: {
    width: TOUCH,
    minHeight: TOUCH,
    justifyContent: 'center',
    borderRadius: TOUCH / 2,
    backgroundColor: colors.card,
    boxShadow: floatingShadow(colors),
  },
}));
