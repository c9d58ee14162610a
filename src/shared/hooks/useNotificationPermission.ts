import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../services';

const queryKey = ['notificationPermission'];

/** The system's answer, read again on each return to the foreground. */
export function useNotificationPermission() {
  const {notifications, device} = useServices();
  const queryClient = useQueryClient();
  const {data: status} = useQuery({
    queryKey,
    queryFn: () => notifications.checkPermission(),
  });

  /** Prompts only if the system never has. */
  const ask = async () => {
    if (status === 'granted' || status === 'denied') {
      return status;
    }
    const answer = await notifications
      .requestPermission()
      .catch(() => 'denied' as const);
    queryClient.setQueryData(queryKey, answer);
    return answer;
  };

  return {
    status,
    ask,
    /** Prompts while the system still allows it, else opens the settings. */
    turnOn: () => (status === 'askable' ? ask() : device.openSettings()),
  };
}
