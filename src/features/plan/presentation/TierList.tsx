import {Badge} from '@/components/ui/Badge';
import {ListCard} from '@/components/ui/Card';
import {ListRow, OptionRow} from '@/components/ui/ListRow';
import {type PlanTier, planTierSchema, QUOTA_LIMITS} from '@aotoji/books/api/plan';
import {formatNumber} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

interface TierListProps {
  currentTier: PlanTier;
  /** Without it, the list is read-only. */
  selection?: {tier: PlanTier; onChange: (tier: PlanTier) => void};
}

export function TierList({currentTier, selection}: TierListProps) {
  const {t} = useTranslation();
  return (
    <ListCard>
      {planTierSchema.options.map(tier => {
        const content = {
          title: t(`plan.tiers.${tier}`),
          subtitle: tier === currentTier ? t('plan.current') : t(`plan.tierHints.${tier}`),
          trailing: (
            <Badge
              tone={tier === currentTier ? 'accent' : 'neutral'}
              label={t('plan.monthlyLimit', {limit: formatNumber(QUOTA_LIMITS[tier])})}
            />
          ),
        };
        return selection ? (
          <OptionRow
            key={tier}
            {...content}
            isSelected={tier === selection.tier}
            onPress={() => selection.onChange(tier)}
          />
        ) : (
          <ListRow key={tier} {...content} />
        );
      })}
    </ListCard>
  );
}
