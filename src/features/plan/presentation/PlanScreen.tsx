import {Button} from '@/components/ui/Button';
import {ErrorState} from '@/components/ui/EmptyState';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Skeleton} from '@/components/ui/Skeleton';
import {Text} from '@/components/ui/Text';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/context';
import {useUserRuntime} from '@/store/hooks';
import {PLAN_QUERY_KEY, usePlan} from '@/store/usePlan';
import {type Plan, planTierSchema} from '@aotoji/books/api/plan';
import {useQueryClient} from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createPlanService} from '../data/createPlanService';
import type {PlanService} from '../domain/planService';
import {PlanSummary} from './PlanSummary';
import {TierList} from './TierList';

const TIERS = planTierSchema.options;

interface PurchaseScreenProps {
  plan: Plan;
  planService: PlanService;
  summary: ReactNode;
}

function PurchaseScreen({plan, planService, summary}: PurchaseScreenProps) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const [selectedTier, setSelectedTier] = useState(
    TIERS[TIERS.indexOf(plan.tier) + 1] ?? plan.tier,
  );
  const tierName = t(`plan.tiers.${selectedTier}`);
  const refreshPlan = () => queryClient.invalidateQueries({queryKey: PLAN_QUERY_KEY});

  const purchaseTier = useAction(async () => {
    const newPlan = await planService.purchase(selectedTier).finally(refreshPlan);
    if (!newPlan) return;
    // Stores apply a downgrade at the next renewal.
    const isApplied = newPlan.tier === selectedTier;
    showToast({message: t(isApplied ? 'plan.purchased' : 'plan.deferred', {tier: tierName})});
  });
  const restorePurchases = useAction(async () => {
    await planService.restore().finally(refreshPlan);
    showToast({message: t('plan.restored')});
  });

  const isCurrentTier = selectedTier === plan.tier;
  const isCancellation = selectedTier === 'free' && !isCurrentTier;
  return (
    <Screen
      title={t('plan.title')}
      footer={
        isCancellation ? (
          <Text variant="secondary" color="label" className="flex-1">
            {t('plan.cancelInStore')}
          </Text>
        ) : (
          <Button
            className="flex-1"
            label={isCurrentTier ? t('plan.current') : t('plan.buy', {tier: tierName})}
            isDisabled={isCurrentTier || restorePurchases.isPending}
            isLoading={purchaseTier.isPending}
            onPress={purchaseTier.run}
          />
        )
      }
    >
      {summary}
      <TierList
        currentTier={plan.tier}
        selection={{tier: selectedTier, onChange: setSelectedTier}}
      />
      <Text variant="caption" color="muted">
        {t('plan.terms')}
      </Text>
      <Button
        variant="text"
        size="compact"
        label={t('plan.restore')}
        isDisabled={purchaseTier.isPending}
        isLoading={restorePurchases.isPending}
        onPress={restorePurchases.run}
      />
    </Screen>
  );
}

export function PlanScreen({route}: ScreenProps<'Plan'>) {
  const {t} = useTranslation();
  const {storeCheckout} = useServices();
  const {api, user} = useUserRuntime();
  const {plan, error, refetch} = usePlan();

  if (!plan) {
    return (
      <Screen title={t('plan.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[200, 250]} />}
      </Screen>
    );
  }
  const summary = (
    <PlanSummary plan={plan} isReadingRefused={route.params?.isReadingRefused ?? false} />
  );
  if (storeCheckout && plan.source !== 'web')
    return (
      <PurchaseScreen
        plan={plan}
        planService={createPlanService(api, storeCheckout, user.id)}
        summary={summary}
      />
    );
  return (
    <Screen title={t('plan.title')}>
      {summary}
      {plan.source === 'web' ? (
        <Notice icon={Globe} message={t('plan.errors.plan_managed_on_web')} />
      ) : (
        <Notice tone="neutral" message={t('plan.purchasesUnavailable')} />
      )}
      <TierList currentTier={plan.tier} />
    </Screen>
  );
}
