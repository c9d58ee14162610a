import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TYPE_LOOKS} from '../../components/facility/typeLooks';
import {VerifiedBadge} from '../../components/facility/VerifiedBadge';
import {NoticeCard} from '../../components/NoticeCard';
import {Tag} from '../../components/Tag';
import {useOpenStatus} from '../../language/useOpenStatus';
import {usePlaceWords} from '../../language/usePlaceWords';
import {spokenDigits, useCall} from '../../shared/hooks/useCall';
import {useTheme} from '../../styles/theme';

export function NameCard({facility}: {facility: FacilitySummary}) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const {largeType} = useTheme();
  const {callPlace} = useCall();
  const status = useOpenStatus(facility);
  const {icon, tone} = TYPE_LOOKS[facility.type];
  const {closed, phone} = facility;
  const emergency = facility.hasEmergencyRoom && !closed;

  return (
    <NoticeCard icon={icon} tone={closed ? 'quiet' : tone}>
      <View style={styles.words}>
        <View style={styles.name}>
          <AppText role="heading" variant="figure" centred selectable>
            {facility.displayName}
          </AppText>
          {facility.verified && <VerifiedBadge size={22} />}
        </View>
        {words.english && <AppText centred>{facility.nameEn}</AppText>}
        <AppText variant="note" color="quiet" centred>
          {words.kind(facility)}
        </AppText>
        <View style={styles.status}>
          <AppText variant="label" color={status.color} centred>
            {status.text}
          </AppText>
          {emergency && (
            <Tag
              tone="amber"
              label={t(
                facility.psychiatric
                  ? 'clinic.psychiatricEmergency'
                  : 'facility.emergencyRoom',
              )}
            />
          )}
        </View>
      </View>
      {!closed && (
        <Button
          kind="tinted"
          icon={Phone}
          label={
            largeType && phone ? t('facility.call') : words.phone(facility)
          }
          aria-label={
            phone ? `${t('facility.call')} ${words.phone(facility)}` : undefined
          }
          accessibilityHint={phone ? spokenDigits(phone) : undefined}
          disabled={!phone}
          onPress={() => callPlace(facility)}
        />
      )}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  words: {gap: 2, marginTop: -4},
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    rowGap: 3,
  },
});
