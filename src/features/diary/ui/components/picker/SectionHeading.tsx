import { useTranslation } from 'react-i18next';
import { Text } from '../../../../../shared/ui';
import type { PickerSection } from '../../../domain/pickerRows';

function getTitleKey(section: PickerSection) {
  if (section === 'custom') return 'catalog:title';
  if (section === 'recent' || section === 'closestKinds') return `picker.${section}` as const;
  return `foodGroups:${section}` as const;
}

export function SectionHeading({ section }: { section: PickerSection }) {
  const { t } = useTranslation(['diary', 'catalog', 'foodGroups']);
  return (
    <Text role="heading" weight="semibold" className="pb-1 pt-4">
      {t(getTitleKey(section))}
    </Text>
  );
}
