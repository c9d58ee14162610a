import {useNavigation} from '@react-navigation/native';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {characterCount} from '../../../domain/contract/fields';
import {MAX_QUERY_LENGTH} from '../../../domain/contract/search';
import {isSearchable} from '../../../domain/searchRules';
import {ROUTES} from '../../routes/names';
import {Button} from '../Button';
import {NoticeCard} from '../NoticeCard';

interface Props {
  title: string;
  hint: string;
  text: string;
  filters: object;
  onClearFilters(): void;
  /** The first way on. */
  children?: ReactNode;
}

/** Why a search or the phone book found nothing, and the ways on. */
export function NothingFound({
  title,
  hint,
  text,
  filters,
  onClearFilters,
  children,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const filtered = Object.values(filters).some(Boolean);

  if (!isSearchable(text)) {
    const length = characterCount(text);
    return (
      <NoticeCard
        icon={SearchX}
        title={t('search.unreadable')}
        message={
          length > MAX_QUERY_LENGTH
            ? t('common.tooLong', {max: MAX_QUERY_LENGTH, length})
            : t('search.unreadableHint')
        }
      />
    );
  }
  const reasons = [
    (text || !filtered) && hint,
    filtered && t('search.noneFiltered'),
  ];
  return (
    <NoticeCard
      icon={SearchX}
      title={title}
      message={reasons.filter(Boolean).join('\n')}>
      {children}
      {filtered && (
        <Button
          kind={children ? 'tinted' : 'filled'}
          label={t('search.filter.clear')}
          onPress={() => onClearFilters()}
        />
      )}
      <Button
        kind="tinted"
        icon={MessageSquarePlus}
        label={t('search.report')}
        onPress={() =>
          navigation.navigate(ROUTES.Feedback, {facilityName: text})
        }
      />
    </NoticeCard>
  );
}
