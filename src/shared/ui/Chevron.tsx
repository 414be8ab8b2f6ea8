import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from './Icon';

/** Marks a row that opens something. */
export function Chevron() {
  return <Icon icon={ChevronRight} size={20} color="textMuted" isDirectional />;
}
