import {confirmAction} from '@/components/ui/Dialog';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

/** Asks before a screen with unsaved input is left. Call the result before leaving after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirmAction({
        title: t('common.discardInput.title'),
        message: t('common.discardInput.message'),
        confirmLabel: t('common.discardInput.confirm'),
        cancelLabel: t('common.discardInput.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
