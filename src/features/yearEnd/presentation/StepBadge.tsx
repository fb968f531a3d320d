import {Badge} from '@/components/ui/Badge';
import type {Tone} from '@/theme/colors';
import type {StepStatus} from '@aotoji/books/closing/steps';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';

export const STATUS_TONES: Record<StepStatus, Tone> = {
  notNeeded: 'neutral',
  todo: 'accent',
  done: 'success',
  outOfDate: 'warning',
};

export function StepBadge({status}: {status: StepStatus}) {
  const {t} = useTranslation();
  return (
    <Badge
      tone={STATUS_TONES[status]}
      icon={status === 'done' ? Check : undefined}
      label={t(`yearEnd.statuses.${status}`)}
    />
  );
}
