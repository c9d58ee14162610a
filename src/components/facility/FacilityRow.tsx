import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {useLanguage} from '../../language/LanguageProvider';
import {useOpenFacility} from '../../network/facilities/useOpenFacility';
import {TOUCH, useTheme} from '../../styles/theme';
import {AppText} from '../AppText';
import {IconTile} from '../Icon';
import {Touchable} from '../Touchable';
import {CallButton} from './CallButton';
import {Highlighted} from './Highlighted';
import {TYPE_LOOKS} from './typeLooks';
import {VerifiedBadge} from './VerifiedBadge';

interface Props {
  facility: FacilitySummary;
  /** What was searched for, to mark it in the names. */
  query?: string;
  /** The quiet line under the name. */
  detail: ReactNode;
  /** The last line: opening status, number, tags. */
  children?: ReactNode;
  /** A control in place of the type's icon. */
  leading?: ReactNode;
  /** In place of the call button. */
  trailing?: ReactNode;
  /** In place of opening the Clinic page. */
  onPress?(): void;
}

/** A place in any list. In English it keeps the Chinese name on its sign, with the romanised one below. */
export function FacilityRow({
  facility,
  query = '',
  detail,
  children,
  leading,
  trailing = <CallButton facility={facility} />,
  onPress,
}: Props) {
  const openFacility = useOpenFacility();
  const {largeType} = useTheme();
  const english = useLanguage() === 'en';
  return (
    <View style={styles.row}>
      {leading}
      <Touchable
        style={styles.main}
        onPress={onPress ?? (() => openFacility(facility))}>
        {!leading && <IconTile {...TYPE_LOOKS[facility.type]} />}
        <View style={styles.words}>
          <View style={styles.name}>
            <AppText variant="strong">
              <Highlighted text={facility.displayName} query={query} />
            </AppText>
            {facility.verified && <VerifiedBadge />}
          </View>
          {english && (
            <AppText variant="note">
              <Highlighted text={facility.nameEn} query={query} shortest={2} />
            </AppText>
          )}
          <AppText variant="note" color="quiet">
            {detail}
          </AppText>
          {children !== undefined && (
            <View style={styles.lastLine}>{children}</View>
          )}
        </View>
      </Touchable>
      {/* A row can be taller than the screen at large type, so its button keeps beside the name. */}
      <View style={largeType && styles.besideName}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  main: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  besideName: {alignSelf: 'flex-start', paddingVertical: 12},
  words: {flex: 1},
  name: {flexDirection: 'row', alignItems: 'center', gap: 4},
  lastLine: {
    minHeight: 21,
    marginTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
});
