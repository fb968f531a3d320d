import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useBooks, useSaveChange, useSelectedYear} from '@/store/hooks';
import {applyWrites} from '@aotoji/books/books';
import {saveInventoryCount} from '@aotoji/books/closing/inventory';
import {planStep} from '@aotoji/books/closing/steps';
import {getYearState} from '@aotoji/books/years';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {evaluateInventoryForm, readInventoryForm} from '../../domain/inventoryForm';
import {PostStepButton} from '../PostStepButton';
import {StepBadge} from '../StepBadge';
import {CountStage} from './CountStage';
import {OpeningStage} from './OpeningStage';
import {ReviewStage} from './ReviewStage';
import type {InventoryStage} from './StageHeader';

const PREVIOUS_STAGES = {count: 'opening', review: 'count'} as const;

export function InventoryScreen() {
  const {t} = useTranslation();
  const books = useBooks();
  const year = useSelectedYear();
  const saveChange = useSaveChange();
  const isOpen = getYearState(books, year) === 'open';
  const [initialStage] = useState<InventoryStage>(
    !isOpen || books.inventoryCounts.get(String(year))?.posted ? 'review' : 'opening',
  );
  const [stage, setStage] = useState(initialStage);
  const [savedValues, setSavedValues] = useState(() => readInventoryForm(books, year));
  const [values, setValues] = useState(savedValues);
  const [hasSubmittedCount, setHasSubmittedCount] = useState(false);
  const hasEdits = values !== savedValues;
  const allowLeaving = useDiscardGuard(hasEdits);

  const {count, errors} = evaluateInventoryForm(books, year, values);
  const unpostedCount = {...count, id: String(year), posted: false};
  const savedPlan = planStep(books, year, 'inventory');
  const isPreviewed = stage === 'review' && isOpen && (hasEdits || savedPlan.status !== 'done');
  const plan = isPreviewed
    ? planStep(
        applyWrites(books, [{collection: 'inventoryCounts', record: unpostedCount}]),
        year,
        'inventory',
      )
    : savedPlan;

  const saveForLater = useAction(async () => {
    setHasSubmittedCount(true);
    if (errors.closing) return;
    await saveChange((currentBooks, {now}) => saveInventoryCount(currentBooks, unpostedCount, now));
    setSavedValues(values);
    showToast({message: t('common.saved')});
  });

  function finishCount() {
    setHasSubmittedCount(true);
    if (!isOpen || !errors.closing) setStage('review');
  }

  const footers = {
    opening: (
      <Button
        className="flex-1"
        label={t('common.next')}
        isDisabled={errors.opening !== null}
        onPress={() => setStage('count')}
      />
    ),
    count: (
      <>
        {hasEdits && (
          <Button
            variant="secondary"
            label={t('yearEnd.step.saveOnly')}
            onPress={saveForLater.run}
          />
        )}
        <Button className="flex-1" label={t('common.next')} onPress={finishCount} />
      </>
    ),
    review: isOpen ? (
      <>
        <Button variant="secondary" label={t('common.edit')} onPress={() => setStage('opening')} />
        <PostStepButton
          status={plan.status}
          buildWrites={(currentBooks, {now}) =>
            saveInventoryCount(currentBooks, {...count, posted: true}, now)
          }
          onSaved={allowLeaving}
        />
      </>
    ) : (
      <Button
        className="flex-1"
        variant="secondary"
        label={t('yearEnd.inventory.showCount')}
        onPress={() => setStage('count')}
      />
    ),
  };
  const stageProps = {year, values, isEditable: isOpen, onChange: setValues};
  const leavesOnBack = stage === 'opening' || !isOpen || (stage === initialStage && !hasEdits);

  return (
    <Screen
      key={stage}
      title={t('yearEnd.steps.inventory.title')}
      headerRight={<StepBadge status={plan.status} />}
      onBack={leavesOnBack ? undefined : () => setStage(PREVIOUS_STAGES[stage])}
      isScrollable={stage !== 'count'}
      footer={footers[stage]}
    >
      {stage === 'opening' && (
        <OpeningStage {...stageProps} openingYen={count.openingYen} error={errors.opening} />
      )}
      {stage === 'count' && (
        <CountStage
          {...stageProps}
          closingYen={errors.closing ? 0 : count.closingYen}
          error={hasSubmittedCount ? errors.closing : null}
        />
      )}
      {stage === 'review' && <ReviewStage year={year} stock={count} plan={plan} />}
    </Screen>
  );
}
