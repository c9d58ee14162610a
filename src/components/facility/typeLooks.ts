import Hospital from 'lucide-react-native/icons/hospital';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {FacilityType} from '../../../domain/contract/facility';
import type {Tone} from '../../styles/colors';
import type {IconShape} from '../Icon';

export const TYPE_LOOKS: Record<FacilityType, {icon: IconShape; tone: Tone}> = {
  clinic: {icon: Stethoscope, tone: 'brand'},
  pharmacy: {icon: Pill, tone: 'amber'},
  hospital: {icon: Hospital, tone: 'blue'},
};
