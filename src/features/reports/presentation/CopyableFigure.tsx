import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Field} from '../domain/rowFields';

interface CopyableFigureProps {
  /** Read by screen readers. */
  rowTitle: string;
  field: Field;
  /** Shows the column's label above the figure, in a two-column grid. */
  isDetail?: boolean;
}

/** Copies an amount as bare digits, which is what a tax form's field accepts. Text is only shown. */
export function CopyableFigure({rowTitle, field, isDetail = false}: CopyableFigureProps) {
  const {t} = useTranslation();
  const {share} = useServices();
  const {label, text, amountYen} = field;
  const copyAmount = useAction(async () => {
    await share.copyText(String(amountYen));
    showToast({message: t('reports.copied', {amount: text})});
  });

  const className = `min-h-11 max-w-full justify-center ${isDetail ? 'min-w-[50%] pr-2' : 'min-w-11 items-end'}`;
  const content = (
    <>
      {isDetail && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Text variant={amountYen === null ? 'secondary' : 'label'} className="shrink">
          {text}
        </Text>
        {amountYen !== null && <Icon icon={Copy} color="accent" size={14} />}
      </View>
    </>
  );
  if (amountYen === null) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('reports.copy', {row: rowTitle, column: label, amount: text})}
      onPress={() => copyAmount.run()}
      className={`${className} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
