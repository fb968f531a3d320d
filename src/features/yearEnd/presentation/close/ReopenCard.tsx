import {useIsOnline} from '@/api/network';
import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {confirmAction} from '@/components/ui/Dialog';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {validateText} from '@/i18n/validation';
import {useBooks} from '@/store/hooks';
import {findReopenProblem} from '@aotoji/books/closing/closeYear';
import {LIMITS} from '@aotoji/books/limits';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useYearRequests} from './useYearRequests';

export function ReopenCard({year}: {year: number}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {reopenRequest} = useYearRequests(year);
  const [reason, setReason] = useState('');
  const problem = findReopenProblem(useBooks(), year);
  if (problem) return <Notice tone="neutral" message={t(`errors.${problem}`)} />;
  const reasonError = validateText(reason, LIMITS.descriptionLength, {isOptional: true});

  async function confirmReopening() {
    const isConfirmed = await confirmAction({
      title: t('yearEnd.close.reopenTitle', {year}),
      message: t('yearEnd.close.reopenMessage'),
      confirmLabel: t('yearEnd.close.reopenConfirm'),
    });
    if (isConfirmed) reopenRequest.mutate(reason.trim());
  }

  return (
    <Card>
      <Text variant="secondary" color="label">
        {t('yearEnd.close.reopenExplanation')}
      </Text>
      <TextField
        label={t('yearEnd.close.reason')}
        placeholder={t('yearEnd.close.reasonPlaceholder')}
        value={reason}
        error={reasonError}
        onChangeText={setReason}
      />
      <Button
        variant="secondary"
        size="compact"
        icon={LockOpen}
        label={t('yearEnd.close.reopen')}
        isDisabled={!isOnline || reasonError !== null}
        isLoading={reopenRequest.isPending}
        onPress={confirmReopening}
      />
    </Card>
  );
}
