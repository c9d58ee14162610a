import GlassWater from 'lucide-react-native/icons/glass-water';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import type {WaterEntry} from '../../../domain/contract/water';
import {localTime} from '../../../domain/localTime';
import {RowsCard} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {dotted} from '../../language/usePlaceWords';
import {useLogWater} from '../../network/water/useLogWater';
import {useWaterQueue} from '../../network/water/useWaterQuery';

export function EntryList({entries}: {entries: WaterEntry[]}) {
  const {t} = useTranslation();
  const {undo} = useLogWater();
  const unsent = useWaterQueue().logged;
  return (
    <RowsCard>
      {entries.length === 0 && (
        <ListRow
          icon={GlassWater}
          tone="quiet"
          title={t('water.entries.none')}
        />
      )}
      {entries.map(entry => {
        const {id, ml} = entry;
        const time = localTime(entry.loggedAt).clock;
        return (
          <ListRow
            key={id}
            icon={GlassWater}
            title={`${ml} ml`}
            value={dotted(unsent.includes(entry) && t('water.notSynced'), time)}
            trailing={
              <IconButton
                icon={X}
                color="quiet"
                label={t('water.entries.remove', {ml, time})}
                onPress={() => undo(id)}
              />
            }
          />
        );
      })}
    </RowsCard>
  );
}
