import {Icon} from '@/components/ui/Icon';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import Copy from 'lucide-react-native/icons/copy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Field} from '../domain/rowFields';

const FIGURE_CLASS = 'min-h-11 min-w-11 max-w-full flex-row items-center justify-between gap-2';

/** Copies an amount as bare digits, which is what a tax form's field accepts. */
export function CopyableFigure({
  rowTitle,
  field,
  children,
}: {
  rowTitle: string;
  field: Field;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const {share} = useServices();
  const copyAmount = useAction(async () => {
    await share.copyText(String(field.amountYen));
    showToast({message: t('reports.copied', {amount: field.text})});
  });
  if (field.amountYen === null) return <View className={FIGURE_CLASS}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('reports.copy', {row: rowTitle, column: field.label, amount: field.text})}
      onPress={() => copyAmount.run()}
      className={`${FIGURE_CLASS} active:opacity-60`}
    >
      {children}
      <Icon icon={Copy} color="accent" size={14} />
    </Pressable>
  );
}
