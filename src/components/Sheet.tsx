import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, themedStyles} from '../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel at the foot of the screen, shown while it is rendered. Back and a tap outside close it. */
export function Sheet({title, onClose, children}: SheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top + 56}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={styles.sheet}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title" maxScale={1.5}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              color="quiet"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: insets.bottom + GUTTER},
            ]}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({colors}) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingVertical: 8,
  },
  content: {gap: 12, paddingHorizontal: GUTTER},
}));
