import {useQueryClient} from '@tanstack/react-query';

/** Reads every card again. They mostly fail together, so one retry serves them all. */
export function useRefreshHome() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({type: 'active'});
}
