import { useTranslation } from 'react-i18next';
import { Option, Text } from '../../../../../shared/ui';
import { FOOD_GROUP_IDS } from '../../../../catalog/domain/categories';
import type { FoodGroupId } from '../../../../catalog/domain/foodCategory';
import { ChipRow } from '../ChipRow';

interface GroupFilterProps {
  /** Null shows every group. */
  groupId: FoodGroupId | null;
  onChange: (groupId: FoodGroupId | null) => void;
}

export function GroupFilter({ groupId, onChange }: GroupFilterProps) {
  const { t } = useTranslation(['diary', 'foodGroups']);
  return (
    <ChipRow>
      {[null, ...FOOD_GROUP_IDS].map((chipGroupId) => {
        const label = chipGroupId === null ? t('picker.all') : t(`foodGroups:${chipGroupId}`);
        return (
          <Option
            key={chipGroupId ?? 'all'}
            label={label}
            isSelected={chipGroupId === groupId}
            className="justify-center rounded-chip px-4"
            onSelect={() => onChange(chipGroupId)}
          >
            <Text variant="caption" weight="medium">
              {label}
            </Text>
          </Option>
        );
      })}
    </ChipRow>
  );
}
