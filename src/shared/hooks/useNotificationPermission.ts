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

  const ask = async () => {
    queryClient.setQueryData(queryKey, await notifications.requestPermission());
  };

  return {
    status,
    ask,
    /** Prompts while the system still allows it, else opens the settings. */
    turnOn: () => (status === 'askable' ? ask() : device.openSettings()),
  };
}
