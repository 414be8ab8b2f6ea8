import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { ProgressBar, StatusBarBackdrop, TabHeader, Text } from '../../../../shared/ui';
import { selectSkillProgress } from '../../application/skillsSlice';
import { SKILLS } from '../../domain/skills';
import { SkillRow } from '../components/SkillRow';

function SkillsHeader() {
  const { t } = useTranslation(['skills', 'common']);
  const progress = useAppSelector(selectSkillProgress);
  const practisedSkillCount = SKILLS.filter((skill) => skill.id in progress).length;
  const progressText = t('progress', { practised: practisedSkillCount, total: SKILLS.length });
  return (
    <View className="pb-2.5">
      <TabHeader title={t('common:tabs.Skills')}>
        <Text aria-hidden variant="caption" color="onHeaderMuted" className="-mt-2 mb-1">
          {progressText}
        </Text>
        <ProgressBar tone="onHeader" label={progressText} progress={practisedSkillCount / SKILLS.length} />
      </TabHeader>
    </View>
  );
}

export function SkillsScreen() {
  const navigation = useAppNavigation();
  return (
    <View className="flex-1">
      <FlashList
        data={SKILLS}
        keyExtractor={(skill) => skill.id}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: 32 }}
        ListHeaderComponent={SkillsHeader}
        renderItem={({ item: skill }) => (
          <View className="px-5 py-1.5">
            <SkillRow
              skill={skill}
              onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
            />
          </View>
        )}
      />
      <StatusBarBackdrop />
    </View>
  );
}
