import {Card} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import {useBooks} from '@/store/hooks';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {sumTransactionsYen} from '@aotoji/books/closing/apportionment';
import type {Stock} from '@aotoji/books/closing/inventory';
import type {StepPlan} from '@aotoji/books/closing/steps';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {formatSignedYen} from '../../domain/numberText';
import {FigureRow} from '../FigureRow';
import {StepEntries} from '../StepEntries';
import {StepSummary} from '../StepSummary';
import {StageHeader} from './StageHeader';

export function ReviewStage({year, stock, plan}: {year: number; stock: Stock; plan: StepPlan}) {
  const {t} = useTranslation();
  const purchasesYen = sumTransactionsYen(useBooks(), year, ACCOUNT_ID.purchases);
  const costOfSalesYen = stock.openingYen + purchasesYen - stock.closingYen;
  return (
    <>
      <StageHeader stage="review" />
      <StepSummary step="inventory" year={year} plan={plan} />
      <Card testID="cost-of-sales">
        <FigureRow
          label={t('yearEnd.inventory.openingStock', {year})}
          value={formatYen(stock.openingYen)}
        />
        <FigureRow label={t('yearEnd.inventory.purchases')} value={formatSignedYen(purchasesYen)} />
        <FigureRow
          label={t('yearEnd.inventory.closingStock', {year})}
          value={formatSignedYen(-stock.closingYen)}
        />
        <FigureRow
          isTotal
          label={t('yearEnd.inventory.costOfSales')}
          value={formatYen(costOfSalesYen)}
        />
      </Card>
      {costOfSalesYen < 0 && (
        <Notice tone="warning" message={t('yearEnd.inventory.negativeCost')} />
      )}
      <StepEntries plan={plan} />
    </>
  );
}
