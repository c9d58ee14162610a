import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {RADIUS, themedStyles} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './TextField';
import {Touchable, type TouchableProps} from './Touchable';
import {useStacked} from './useStacked';

/** The narrowest phone that has room for a whole prompt at ordinary type. */
const PROMPT_FITS = 320;

interface Props extends Omit<InputProps, 'ref'> {
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField({placeholder, onChangeText, ...props}: Props) {
  const {t} = useTranslation();
  const cramped = useStacked(PROMPT_FITS);
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(Boolean(props.defaultValue));

  const change = (text: string) => {
    setHasText(text !== '');
    onChangeText(text);
  };
  const clear = () => {
    input.current?.clear();
    input.current?.focus();
    change('');
  };

  return (
    <View style={styles.field}>
      <Icon icon={Search} size={20} color="quiet" />
      <Input
        ref={input}
        role="searchbox"
        aria-label={placeholder}
        placeholder={cramped ? t('search.shortPrompt') : placeholder}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="search"
        onChangeText={change}
        {...props}
      />
      {hasText && (
        <IconButton
          icon={CircleX}
          color="quiet"
          label={t('common.clear')}
          onPress={clear}
        />
      )}
    </View>
  );
}

/** Looks like the search box, and leads to it. */
export function SearchButton({style, ...props}: TouchableProps) {
  const {t} = useTranslation();
  const cramped = useStacked(PROMPT_FITS);
  const styles = useStyles();
  return (
    <Touchable style={[styles.field, styles.button, style]} {...props}>
      <Icon icon={Search} size={20} color="quiet" />
      <AppText color="quiet" maxScale={1.5}>
        {t(cramped ? 'common.shortSearchPrompt' : 'common.searchPrompt')}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  field: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.page,
  },
  button: {paddingRight: 8, paddingVertical: 6, backgroundColor: colors.card},
}));
