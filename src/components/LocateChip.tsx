import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';
import {useRegionByPosition} from '../shared/hooks/useRegionByPosition';
import {useOrigin} from '../shared/hooks/useWhereabouts';
import {Chip} from './Chip';

/** Shown while distances are measured from a region's centre. */
export function LocateChip() {
  const {t} = useTranslation();
  const {isPosition, settled} = useOrigin();
  const locating = useRegionByPosition();
  if (isPosition || !settled) {
    return null;
  }
  return (
    <Chip
      icon={LocateFixed}
      label={t(locating.isPending ? 'region.locating' : 'home.nearby.locate')}
      disabled={locating.isPending}
      onPress={() => locating.mutate()}
    />
  );
}
