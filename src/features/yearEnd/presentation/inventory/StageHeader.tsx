import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const INVENTORY_STAGES = ['opening', 'count', 'review'] as const;
export type InventoryStage = (typeof INVENTORY_STAGES)[number];

export function StageHeader({stage}: {stage: InventoryStage}) {
  const {t} = useTranslation();
  const stageNumber = INVENTORY_STAGES.indexOf(stage) + 1;
  const title = `${stageNumber}/${INVENTORY_STAGES.length}  ${t(`yearEnd.inventory.stages.${stage}`)}`;
  return (
    <View className="gap-2">
      <ProgressBar fraction={stageNumber / INVENTORY_STAGES.length} label={title} />
      <Text role="heading" aria-level={2} variant="bodyStrong">
        {title}
      </Text>
    </View>
  );
}
