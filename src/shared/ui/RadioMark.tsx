import { View } from 'react-native';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      className={`h-6 w-6 rounded-full ${isSelected ? 'border-[7px] border-accent' : 'border-2 border-control'}`}
    />
  );
}
