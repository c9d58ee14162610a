import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';
import type {RegionCode} from '../../../domain/regions';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {RowsCard} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {OptionRow} from '../../components/OptionSheet';
import {Body, Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Tag} from '../../components/Tag';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useRegions} from '../../network/regions/useRegions';
import type {ScreenProps} from '../../routes/names';
import {useRegionByPosition} from '../../shared/hooks/useRegionByPosition';
import {useWhereabouts} from '../../shared/hooks/useWhereabouts';
import {useDeviceDispatch, useRegion} from '../../shared/redux/hooks';
import {regionPicked} from '../../shared/redux/preferences';

const AREAS = [
  ['north', ['TPE', 'NWT', 'KEE', 'TAO', 'HSZ', 'HSQ', 'ILA']],
  ['central', ['TXG', 'MIA', 'CHA', 'NAN', 'YUN']],
  ['south', ['TNN', 'KHH', 'CYI', 'CYQ', 'PIF']],
  ['east', ['HUA', 'TTT']],
  ['islands', ['PEN', 'KIN', 'LIE']],
] as const;

export function RegionPickerScreen({navigation}: ScreenProps<'RegionPicker'>) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const dispatch = useDeviceDispatch();
  const current = useRegion();
  const regions = useRegions();
  const standingIn = useWhereabouts().whereabouts?.region;
  const locating = useRegionByPosition();

  const isLive = (code: RegionCode) =>
    regions.data?.some(region => region.code === code && region.live);
  const pick = (code: RegionCode) => {
    dispatch(regionPicked(code));
    navigation.goBack();
  };

  return (
    <Screen>
      <Header title={t('region.title')} />
      <Body>
        <RowsCard>
          <ListRow
            icon={LocateFixed}
            title={t(locating.isPending ? 'region.locating' : 'region.locate')}
            note={
              standingIn
                ? t('region.standingIn', {region: words.region(standingIn)})
                : undefined
            }
            onPress={() =>
              locating.mutate(undefined, {
                onSuccess: found => found && navigation.goBack(),
              })
            }
          />
        </RowsCard>
        {regions.error && !regions.data ? (
          <Banner
            icon={CloudAlert}
            message={t('region.liveUnknown')}
            action={{label: t('common.retry'), onPress: regions.refetch}}
          />
        ) : (
          <AppText variant="note" color="quiet">
            {t('region.liveMeaning')}
          </AppText>
        )}
        {AREAS.map(([area, codes]) => (
          <Section key={area} title={t(`region.area.${area}`)}>
            <RowsCard role="radiogroup" aria-label={t(`region.area.${area}`)}>
              {codes.map(code => (
                <OptionRow
                  key={code}
                  label={words.region(code)}
                  selected={code === current}
                  onPress={() => pick(code)}>
                  {isLive(code) && <Tag label={t('region.live')} />}
                </OptionRow>
              ))}
            </RowsCard>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}
