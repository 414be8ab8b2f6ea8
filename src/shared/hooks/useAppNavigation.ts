import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../../app/navigation/routes';

export function useAppNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
