import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useServices } from '../../../../shared/hooks/useServices';
import { SegmentedControl, TabHeader } from '../../../../shared/ui';
import { selectHasPlus } from '../../../plus/application/plusSelectors';
import type { PeriodKind } from '../../domain/period';
import { PeriodBar } from '../components/PeriodBar';
import { PeriodPage } from '../components/PeriodPage';
import { useCalendarPosition } from '../useCalendarPosition';

export function CalendarScreen() {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useAppNavigation();
  const { Pager } = useServices();
  const hasPlus = useAppSelector(selectHasPlus);
  // A request for the month is kept without Plus, so that the month shows after a purchase.
  const [requestedKind, setRequestedKind] = useState<PeriodKind>('week');
  const kind = hasPlus ? requestedKind : 'week';
  const position = useCalendarPosition(kind);

  function requestKind(newKind: PeriodKind) {
    setRequestedKind(newKind);
    if (newKind === 'month' && !hasPlus) navigation.navigate('Plus');
  }

  const lockProps = hasPlus ? {} : { icon: Lock, accessibilityLabel: t('lockedMonth') };
  const kindControl = (
    <SegmentedControl
      tone="onHeader"
      segments={[
        { value: 'week', label: t('week.name') },
        { value: 'month', label: t('month.name'), ...lockProps },
      ]}
      value={kind}
      onChange={requestKind}
    />
  );

  return (
    <View className="flex-1">
      <TabHeader title={t('common:tabs.Calendar')} accessory={kindControl}>
        <PeriodBar kind={kind} position={position} />
      </TabHeader>
      <Pager
        key={kind}
        pageIndex={position.periodIndex}
        lastPageIndex={position.lastPeriodIndex}
        onPageChange={position.showPeriod}
        renderPage={(pageIndex) => (
          <View aria-hidden={pageIndex !== position.periodIndex} collapsable={false} className="flex-1">
            <PeriodPage kind={kind} periodIndex={pageIndex} />
          </View>
        )}
      />
    </View>
  );
}
