import {Button} from '@/components/ui/Button';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useMainNavigation} from '@/navigation/routes';
import {useSaveChange} from '@/store/hooks';
import type {BuildWrites} from '@/sync/localBooks';
import {isPending, type StepStatus} from '@aotoji/books/closing/steps';
import {useTranslation} from 'react-i18next';

const LABEL_KEYS = {
  todo: 'yearEnd.step.post',
  outOfDate: 'yearEnd.step.postAgain',
  done: 'common.done',
  notNeeded: 'common.done',
} as const;

interface PostStepButtonProps {
  /** The step's status, with the screen's unsaved input applied. */
  status: StepStatus;
  isDisabled?: boolean;
  buildWrites: BuildWrites;
  /** Called after the save, before the screen is left. */
  onSaved?: () => void;
}

export function PostStepButton({status, isDisabled, buildWrites, onSaved}: PostStepButtonProps) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const saveChange = useSaveChange();
  const postAndLeave = useAction(async () => {
    await saveChange(buildWrites);
    if (isPending({status})) showToast({message: t('yearEnd.step.posted')});
    onSaved?.();
    // A second tap during the closing transition must not leave the screen below too.
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Button
      className="flex-1"
      label={t(LABEL_KEYS[status])}
      isDisabled={isDisabled}
      isLoading={postAndLeave.isPending}
      onPress={postAndLeave.run}
    />
  );
}
