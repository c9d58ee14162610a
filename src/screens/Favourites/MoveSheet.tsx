import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useFavouriteChanges} from '../../network/favourites/useFavouriteChanges';
import {useAnnounce} from '../../shared/hooks/useAnnounce';

interface Props {
  facility: FacilitySummary;
  pins: string[];
  onClose(): void;
}

/** Reorders a step at a time, for screen readers and unsteady hands. */
export function MoveSheet({facility, pins, onClose}: Props) {
  const {t} = useTranslation();
  const {spokenName} = usePlaceWords();
  const {movePin} = useFavouriteChanges();
  const index = pins.indexOf(facility.id);
  const place = `${index + 1} / ${pins.length}`;
  useAnnounce(place);

  return (
    <Sheet title={spokenName(facility)} onClose={onClose}>
      <AppText variant="figure" centred>
        {place}
      </AppText>
      <ButtonRow>
        <Button
          kind="tinted"
          icon={ArrowUp}
          label={t('favourites.moveUp')}
          disabled={index === 0}
          onPress={() => movePin(facility.id, index - 1)}
        />
        <Button
          kind="tinted"
          icon={ArrowDown}
          label={t('favourites.moveDown')}
          disabled={index === pins.length - 1}
          onPress={() => movePin(facility.id, index + 1)}
        />
      </ButtonRow>
    </Sheet>
  );
}
