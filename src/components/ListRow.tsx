import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../styles/colors';
import {themedStyles} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, IconTile, type IconShape} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon?: IconShape;
  tone?: Tone;
  title: string;
  note?: string;
  /** A short figure or setting at the row's end. */
  value?: string;
  /** A control of its own, beside the part that `onPress` covers. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  icon,
  tone,
  title,
  note,
  value,
  trailing,
  onPress,
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.titles}>
          <AppText
            variant="strong"
            color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </AppText>
          {note !== undefined && (
            <AppText variant="note" color="quiet">
              {note}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="note" color="quiet">
            {value}
          </AppText>
        )}
      </View>
      {onPress && !trailing && (
        <Icon icon={ChevronRight} size={20} color="quiet" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.main} onPress={() => onPress()}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  titles: {flexShrink: 1},
}));
