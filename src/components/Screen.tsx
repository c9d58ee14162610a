import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePullToRefresh} from '../shared/hooks/usePullToRefresh';
import {GUTTER, themedStyles} from '../styles/theme';

/** A screen's ground. It shrinks above the keyboard, which an edge-to-edge Android window no longer does. */
export const Screen = ({children}: PropsWithChildren) => (
  <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
    {children}
  </KeyboardAvoidingView>
);

interface BodyProps extends ScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  /** For a body that holds a single notice. */
  centred?: boolean;
}

/** The scrolling column of cards. */
export function Body({
  onRefresh,
  centred,
  contentContainerStyle,
  ...props
}: BodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(async () => onRefresh?.());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[
        styles.body,
        centred && styles.centred,
        {paddingBottom: insets.bottom + 24},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** Holds a screen's main action below the body, clear of the home bar. */
export function Footer({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[useStyles().footer, {paddingBottom: insets.bottom + 12}]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  body: {flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 12},
  centred: {justifyContent: 'center'},
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
