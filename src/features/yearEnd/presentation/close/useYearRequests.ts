import {showToast} from '@/components/ui/Toast';
import {showErrorToast} from '@/hooks/useAction';
import {useSelectYear, useUserRuntime} from '@/store/hooks';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {requestClose, requestReopen} from '../../data/yearRequests';

export function useYearRequests(year: number) {
  const {t} = useTranslation();
  const {api, localBooks, recordSync} = useUserRuntime();
  const selectYear = useSelectYear();
  const context = {api, localBooks, sync: recordSync.run};
  const closeRequest = useMutation({
    async mutationFn() {
      // Closing advances the business's default year. This keeps the open screens on `year`.
      await selectYear(year);
      await requestClose(context, year);
    },
    onSuccess: () => showToast({message: t('yearEnd.close.closed', {year})}),
    onError: showErrorToast,
  });
  const reopenRequest = useMutation({
    mutationFn: (reason: string) => requestReopen(context, year, reason),
    onSuccess: () => showToast({message: t('yearEnd.close.reopened', {year})}),
    onError: showErrorToast,
  });
  return {closeRequest, reopenRequest};
}
