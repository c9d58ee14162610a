import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pill from 'lucide-react-native/icons/pill';
import type {Reminder} from '../../../domain/contract/reminder';
import type {Tone} from '../../styles/colors';
import type {IconShape} from '../Icon';

export const REMINDER_LOOKS: Record<
  Reminder['type'],
  {icon: IconShape; tone: Tone}
> = {
  prescription: {icon: Pill, tone: 'amber'},
  appointment: {icon: CalendarCheck, tone: 'brand'},
  other: {icon: Bell, tone: 'blue'},
};
