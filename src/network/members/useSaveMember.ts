import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import type {MemberChange} from '../../../domain/contract/member';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';

/** Changes a member, or adds one when there is no id. A retry after a lost reply adds nobody twice. */
export function useSaveMember(id?: string) {
  const {backend} = useSession();
  const list = usePersonalListEdits('members');
  const [newId] = useState(() => uuid.v4());
  return useMutation({
    async mutationFn(change: MemberChange) {
      if (id) {
        return backend.changeMember(id, change);
      }
      const added = await backend.addMember({id: newId, name: '', ...change});
      // If an earlier try did arrive, the server holds that try's name and weight.
      const isCurrent =
        added.name === change.name && added.weightKg === change.weightKg;
      return isCurrent ? added : backend.changeMember(newId, change);
    },
    onSuccess: list.put,
  });
}
