import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps, SourcePurpose } from '../../../../app/navigation/routes';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { Button, IconButton, Screen } from '../../../../shared/ui';
import { selectLoadedEntry } from '../../application/diarySlice';
import { DeleteEntryButton } from '../components/detail/DeleteEntryButton';
import { EntryFacts } from '../components/detail/EntryFacts';
import { EntryHero } from '../components/detail/EntryHero';
import { EstimateExplanation } from '../components/detail/EstimateExplanation';
import { useDayName } from '../useDayName';
import { useDiaryMonths } from '../useDiaryMonths';

export function EntryDetailScreen({ navigation, route: { params } }: ScreenProps<'EntryDetail'>) {
  const { t } = useTranslation(['diary', 'common']);
  const formatDayName = useDayName();
  const storedEntry = useAppSelector((state) => selectLoadedEntry(state, params.entryId));
  // A deleted entry stays on screen while the screen slides away.
  const [entry, setEntry] = useState(storedEntry);
  if (storedEntry && storedEntry !== entry) setEntry(storedEntry);
  useDiaryMonths(entry ? [entry.localDate] : []);
  if (!entry) throw new Error(`No loaded month has an entry with id ${params.entryId}`);

  function openForm(purpose: SourcePurpose) {
    navigation.navigate('LogFood', { source: { entryId: params.entryId, purpose } });
  }

  // The user can leave during a slow deletion, and `goBack` would then close the screen below.
  function closeIfFocused() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={formatDayName(entry.localDate)}
      action={<IconButton icon={Pencil} label={t('common:actions.edit')} onPress={() => openForm('edit')} />}
    >
      <EntryHero entry={entry} />
      <EntryFacts entry={entry} />
      <EstimateExplanation entry={entry} />
      <View className="gap-2">
        <Button icon={Repeat} label={t('detail.logAgain')} onPress={() => openForm('repeat')} />
        <Button
          variant="soft"
          icon={ImagePlus}
          label={t('detail.samePhoto')}
          onPress={() => openForm('samePhoto')}
        />
        <DeleteEntryButton entry={entry} onDeleted={closeIfFocused} />
      </View>
    </Screen>
  );
}
