import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {create} from 'zustand';
import {Button} from './Button';
import {Text} from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogState {
  request: (Confirmation & {resolve: (isConfirmed: boolean) => void}) | null;
  /** Null while the dialog is showing. */
  isConfirmed: boolean | null;
}

const useDialogStore = create<DialogState>(() => ({request: null, isConfirmed: null}));

/** Asks the user, and resolves once the dialog has left the screen. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  if (useDialogStore.getState().request) return Promise.resolve(false);
  return new Promise(resolve =>
    useDialogStore.setState({request: {...confirmation, resolve}, isConfirmed: null}),
  );
}

function answerDialog(isConfirmed: boolean): void {
  useDialogStore.setState(state => ({isConfirmed: state.isConfirmed ?? isConfirmed}));
}

function settleDialog(): void {
  const {request, isConfirmed} = useDialogStore.getState();
  useDialogStore.setState({request: null});
  request?.resolve(isConfirmed === true);
}

export function DialogHost() {
  const {t} = useTranslation();
  const {request, isConfirmed} = useDialogStore();
  const {width, height} = useWindowDimensions();
  if (!request) return null;
  const cancelDialog = () => answerDialog(false);
  return (
    <Modal
      aria-label={request.title}
      isVisible={isConfirmed === null}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={120}
      animationOutTiming={120}
      backdropTransitionInTiming={120}
      backdropTransitionOutTiming={120}
      backdropOpacity={0.45}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      // The library's own backdrop reads element.ref, which React 19 reports as an error.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cancelDialog}
          className="flex-1 bg-viewer"
        />
      }
      onBackButtonPress={cancelDialog}
      onModalHide={settleDialog}
    >
      <View className="max-h-full gap-4 rounded-3xl border border-border bg-card p-6">
        <ScrollView contentContainerClassName="gap-2">
          <Text role="heading" variant="heading">
            {request.title}
          </Text>
          <Text variant="secondary" color="label">
            {request.message}
          </Text>
        </ScrollView>
        <View className="gap-2">
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerDialog(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="text"
            size="compact"
            onPress={cancelDialog}
          />
        </View>
      </View>
    </Modal>
  );
}
