import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useTheme } from '../../../../shared/theme/ThemeProvider';
import type { ColorName } from '../../../../shared/theme/tokens';
import { Card, Icon, Text } from '../../../../shared/ui';

type SectionKey =
  | `disclaimer.${'estimates' | 'insulin' | 'stress'}`
  | `privacy.${'storage' | 'photos' | 'purchases' | 'control'}`
  | `terms.${'subscription' | 'trial' | 'lifetime' | 'warranty'}`
  | 'licenses.model';

interface LegalSectionProps {
  /** Names a `title` and a `body` in the `legal` namespace. */
  textKey: SectionKey;
  icon: LucideIcon;
  tint: ColorName;
}

export function LegalSection({ textKey, icon, tint }: LegalSectionProps) {
  const { t } = useTranslation('legal');
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        {!isCompact && (
          <View className="rounded-xl p-2" style={{ backgroundColor: colors[tint] }}>
            <Icon icon={icon} size={20} />
          </View>
        )}
        <Text role="heading" weight="semibold" className="flex-1">
          {t(`${textKey}.title`)}
        </Text>
      </View>
      <Text color="textMuted">{t(`${textKey}.body`)}</Text>
    </Card>
  );
}
