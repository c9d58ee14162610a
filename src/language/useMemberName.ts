import {useTranslation} from 'react-i18next';
import type {Member} from '../../domain/contract/member';

/** The account's owner is "Me". */
export function useMemberName() {
  const {t} = useTranslation();
  return (member: Member) => (member.isSelf ? t('family.self') : member.name);
}
