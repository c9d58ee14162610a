import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {GUTTER, RADIUS, themedStyles, TOUCH} from '../../styles/theme';
import type {Toast} from './toasts';

const SHOWN_MS = 5000;
const READING_MS_PER_CHARACTER = 60;
const ABOVE_TAB_BAR = 84;
/** Any larger, and a toast hides half of a small screen. */
const MAX_SCALE = 1.5;

export function ToastBar({toast, onHide}: {toast: Toast; onHide(): void}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {text, action} = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      onHide,
      SHOWN_MS + toast.text.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <View
      role="alert"
      style={[styles.bar, {bottom: insets.bottom + ABOVE_TAB_BAR}]}>
      <AppText color="card" maxScale={MAX_SCALE} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onHide();
            action.onPress();
          }}>
          <AppText variant="strong" color="accentSoft" maxScale={MAX_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, largeType}) => ({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    ...(!largeType && {flexDirection: 'row', alignItems: 'center', gap: 12}),
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  text: {flexGrow: 1, paddingVertical: 13, pointerEvents: 'none'},
  action: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    marginBottom: largeType ? 10 : 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
