import {useIsFocused, useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import type {Marker} from '../../../domain/contract/markers';
import {ROUTES} from '../../routes/names';
import {GUTTER, themedStyles, useTheme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Divider} from '../Card';
import {IconButton} from '../IconButton';
import {floatingShadow} from './floatingShadow';
import {PlaceSummary} from './PlaceSummary';
import {useSpotName} from './useSpotName';

interface Props {
  places: Marker['places'];
  open: boolean;
  emergency?: boolean;
  bottomInset: number;
  onClose(): void;
  onHeight(height: number): void;
}

/** A marker's places. It has no backdrop, so the map can still be moved and another marker tapped. */
export function PlaceSheet({
  places,
  open,
  emergency,
  bottomInset,
  onClose,
  onHeight,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [first] = places;
  const several = places.length > 1;
  const mayScroll = useTheme().largeType || several;
  const title = useSpotName()(places);
  const closeButton = (
    <IconButton
      icon={X}
      color="quiet"
      ground="page"
      label={t('common.close')}
      onPress={onClose}
    />
  );

  return (
    <Modal
      // Under another screen it would take Android's Back.
      isVisible={useIsFocused() && open}
      coverScreen={false}
      hasBackdrop={false}
      swipeDirection="down"
      swipeThreshold={40}
      propagateSwipe
      onModalShow={() => AccessibilityInfo.announceForAccessibility(title)}
      onSwipeComplete={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={event => onHeight(event.nativeEvent.layout.height)}
        style={[styles.sheet, {paddingBottom: bottomInset}]}>
        <View style={styles.grip} />
        {several && (
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {closeButton}
          </View>
        )}
        <ScrollView alwaysBounceVertical={false}>
          {/* Claims the touch, so that a drag here scrolls and is not taken for a swipe. */}
          <View
            style={[styles.content, several && styles.last]}
            onStartShouldSetResponder={() => mayScroll}>
            {places.map(place => (
              <Fragment key={place.id}>
                {several && <Divider />}
                <PlaceSummary place={place} emergency={emergency} />
              </Fragment>
            ))}
          </View>
        </ScrollView>
        {first && !several && (
          <View style={[styles.content, styles.actions, styles.last]}>
            <Button
              label={t(`map.view.${first.type}`)}
              style={styles.button}
              onPress={() => navigation.navigate(ROUTES.Clinic, {id: first.id})}
            />
            {closeButton}
          </View>
        )}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({colors, largeType}) => ({
  // A negative flex sizes to the content, and shrinks to fit.
  modal: {
    flex: -1,
    maxHeight: largeType ? '70%' : '60%',
    margin: 0,
    marginTop: 'auto',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: colors.card,
    boxShadow: floatingShadow(colors),
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 8,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
  content: {paddingHorizontal: GUTTER},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 4},
  button: {flex: 1},
  last: {paddingBottom: 12},
}));
