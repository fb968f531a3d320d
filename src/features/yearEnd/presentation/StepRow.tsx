import {Icon, type IconComponent, IconDisc} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {STATUS_TONES, StepBadge} from './StepBadge';
import type {YearEndStep} from './useYearEndSteps';

const STEP_ICONS: Record<YearEndStep['id'], IconComponent> = {
  apportion: House,
  depreciation: Laptop,
  inventory: Package,
  check: ListChecks,
  statement: FileText,
  close: Lock,
};

/** Unlike a ListRow's trailing element, the badge wraps under the text on a narrow screen. */
export function StepRow({step: {id, status, detail, open}}: {step: YearEndStep}) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={open}
      className="min-h-16 flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <IconDisc icon={STEP_ICONS[id]} tone={STATUS_TONES[status]} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink grow basis-36">
          <Text variant="bodyStrong">{t(`yearEnd.steps.${id}.title`)}</Text>
          <Text variant="caption" color="muted">
            {detail ?? t(`yearEnd.steps.${id}.summary`)}
          </Text>
        </View>
        <StepBadge status={status} />
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}
