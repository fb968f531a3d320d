import {Button, IconButton} from '@/components/ui/Button';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import type {LocalFile, ViewfinderHandle} from '@/services/types';
import {useUserRuntime} from '@/store/hooks';
import type {Evidence} from '@aotoji/books/records/evidence';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {storeEvidenceFile} from '../data/storeEvidenceFile';
import {CameraFrame, CameraLayout, ShutterButton} from './CameraFrame';
import {useCamera} from './useCamera';

function SingleShotCamera({
  onShutter,
  onClose,
}: {
  onShutter: (viewfinder: ViewfinderHandle) => void;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const control = useCamera();
  const {viewfinder} = control;
  return (
    <Modal aria-label={t('evidence.fromCamera')} statusBarTranslucent onRequestClose={onClose}>
      <CameraLayout>
        <IconButton variant="onDark" icon={X} label={t('common.close')} onPress={onClose} />
        <CameraFrame control={control} />
        <View className="items-center">
          <ShutterButton
            isDisabled={!viewfinder}
            onPress={() => viewfinder && onShutter(viewfinder)}
          />
        </View>
      </CameraLayout>
    </Modal>
  );
}

interface AttachEvidenceButtonsProps {
  /** Save the records together with the entry that lists their ids; that queues the upload. */
  onAttach: (evidence: Evidence[]) => void | Promise<void>;
}

/** Camera, photo library and file buttons. Attaching never uses quota. */
export function AttachEvidenceButtons({onAttach}: AttachEvidenceButtonsProps) {
  const {t} = useTranslation();
  const services = useServices();
  const {user} = useUserRuntime();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const attachFiles = useAction(async (getFiles: () => Promise<LocalFile[]>) => {
    const evidence: Evidence[] = [];
    // One unreadable file must not drop the others.
    for (const file of await getFiles()) {
      await storeEvidenceFile(services, user.id, file)
        .then(record => evidence.push(record))
        .catch(showErrorToast);
    }
    if (evidence.length > 0) await onAttach(evidence);
  });

  async function capturePhoto(viewfinder: ViewfinderHandle) {
    return [await viewfinder.capturePhoto().finally(() => setIsCameraOpen(false))];
  }

  async function pickDocument() {
    const file = await services.pickers.pickDocument(['pdf', 'image']);
    return file ? [file] : [];
  }

  const sources = [
    {icon: Camera, label: t('evidence.fromCamera'), onPress: () => setIsCameraOpen(true)},
    {
      icon: ImageIcon,
      label: t('evidence.fromPhotos'),
      onPress: () => attachFiles.run(() => services.pickers.pickPhotos()),
    },
    {icon: Paperclip, label: t('evidence.fromFiles'), onPress: () => attachFiles.run(pickDocument)},
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.map(source => (
        <Button
          key={source.label}
          variant="secondary"
          size="compact"
          className="grow"
          isDisabled={attachFiles.isPending}
          {...source}
        />
      ))}
      {isCameraOpen && (
        <SingleShotCamera
          onShutter={viewfinder => attachFiles.run(() => capturePhoto(viewfinder))}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </View>
  );
}
