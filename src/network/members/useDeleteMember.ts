import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useSession} from '../../shared/session/useSession';
import {ignoreIfGone} from '../failure';
import {usePersonalListEdits} from '../usePersonalList';

/** Deletes a member. Their water, upcoming visits and those visits' reminders change with them. */
export function useDeleteMember() {
  const {backend, personalKey} = useSession();
  const queryClient = useQueryClient();
  const list = usePersonalListEdits('members');
  return useMutation({
    mutationFn: (id: string) => backend.deleteMember(id).catch(ignoreIfGone),
    onSuccess(_, id) {
      list.remove(id);
      void queryClient.invalidateQueries({queryKey: personalKey()});
    },
  });
}
