import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import {useTranslation} from 'react-i18next';

export function useCopyText(): (text: string) => Promise<void> {
  const {t} = useTranslation();
  const {share} = useServices();
  return useAction(async (text: string) => {
    await share.copyText(text);
    showToast({message: t('auth.copied')});
  }).run;
}
