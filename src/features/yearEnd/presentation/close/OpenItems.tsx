import {Badge} from '@/components/ui/Badge';
import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useMainNavigation} from '@/navigation/routes';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import {useTranslation} from 'react-i18next';
import {StepRow} from '../StepRow';
import type {YearEndStep} from '../useYearEndSteps';

interface OpenItemsProps {
  steps: readonly YearEndStep[];
  draftCount: number;
  isTaxEstimated: boolean;
}

/** What is unfinished in the year about to be closed. */
export function OpenItems({steps, draftCount, isTaxEstimated}: OpenItemsProps) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  return (
    <>
      <SectionHeader title={t('yearEnd.close.openItems')} />
      <ListCard testID="open-items">
        {draftCount > 0 && (
          <ListRow
            icon={ReceiptJapaneseYen}
            title={t('yearEnd.close.drafts')}
            subtitle={t('yearEnd.close.draftsHint')}
            trailing={<Badge tone="accent" label={t('common.itemCount', {count: draftCount})} />}
            onPress={() => navigation.navigate('DraftList')}
          />
        )}
        {steps.map(step => (
          <StepRow key={step.id} step={step} />
        ))}
        {isTaxEstimated && (
          <ListRow
            icon={Percent}
            title={t('yearEnd.close.tax')}
            subtitle={t('yearEnd.close.taxHint')}
            onPress={() => navigation.navigate('Report', {reportId: 'consumptionTax'})}
          />
        )}
      </ListCard>
    </>
  );
}
