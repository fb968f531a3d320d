import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useMainNavigation} from '@/navigation/routes';
import {useSaveChange} from '@/store/hooks';
import type {BuildWrites} from '@/sync/localBooks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface RecordFormScreenProps {
  title: string;
  isEdited: boolean;
  isValid?: boolean;
  /** Hides the save button. */
  isReadOnly?: boolean;
  buildWrites: BuildWrites;
  children: ReactNode;
}

/** A form that saves one change and goes back, and asks before its edits are discarded. */
export function RecordFormScreen({
  title,
  isEdited,
  isValid = true,
  isReadOnly = false,
  buildWrites,
  children,
}: RecordFormScreenProps) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const saveChange = useSaveChange();
  const allowLeaving = useDiscardGuard(isEdited);
  const saveForm = useAction(async () => {
    await saveChange(buildWrites);
    showToast({message: t('common.saved')});
    allowLeaving();
    navigation.goBack();
  });
  return (
    <Screen
      title={title}
      footer={
        !isReadOnly && (
          <Button
            className="flex-1"
            label={t('common.save')}
            isDisabled={!isEdited || !isValid}
            isLoading={saveForm.isPending}
            onPress={saveForm.run}
          />
        )
      }
    >
      {children}
    </Screen>
  );
}
