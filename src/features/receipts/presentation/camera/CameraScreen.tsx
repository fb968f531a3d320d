import {useIsOnline} from '@/api/network';
import {Button, IconButton} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {
  CameraFrame,
  CameraLayout,
  ShutterButton,
} from '@/features/evidence/presentation/CameraFrame';
import {useCamera} from '@/features/evidence/presentation/useCamera';
import {showErrorToast, useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/context';
import type {LocalFile} from '@/services/types';
import {useBooks} from '@/store/hooks';
import {usePlan} from '@/store/usePlan';
import {listDraftReviews} from '@aotoji/books/drafts/review';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAddReceipt} from '../useAddReceipt';
import {usePlanOnRefusal} from '../usePlanOnRefusal';
import {QuotaMessage} from './QuotaMessage';
import {ShotStrip} from './ShotStrip';

export function CameraScreen({navigation}: ScreenProps<'Camera'>) {
  const {t} = useTranslation();
  const {pickers} = useServices();
  const books = useBooks();
  const isOnline = useIsOnline();
  const {plan, remainingCount} = usePlan();
  const isQuotaExhausted = remainingCount === 0;
  const camera = useCamera(!isQuotaExhausted);
  const canShoot = !isQuotaExhausted && camera.status !== 'denied' && camera.status !== 'failed';
  const addReceipt = useAddReceipt();
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const shots = listDraftReviews(books).filter(review => draftIds.includes(review.entry.id));
  const [firstShot] = shots;
  usePlanOnRefusal(draftIds);

  async function addShot(file: LocalFile) {
    const draftId = await addReceipt(file);
    setDraftIds(ids => [...ids, draftId]);
  }

  const takePhoto = useAction(async () => {
    if (camera.viewfinder) await addShot(await camera.viewfinder.capturePhoto());
  });
  const pickPhotos = useAction(async () => {
    // One unreadable photo must not drop the others.
    for (const file of await pickers.pickPhotos()) await addShot(file).catch(showErrorToast);
  });
  const openDraft = (entryId: string) => navigation.replace('DraftDetail', {entryId});

  return (
    <CameraLayout>
      <View className="flex-row items-center justify-between">
        <IconButton
          variant="onDark"
          icon={X}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {remainingCount !== null && (
          <View className="shrink rounded-2xl bg-hero-tile px-3 py-1">
            <Text variant="captionStrong" color="on-primary">
              {t('receipts.camera.remaining', {count: remainingCount})}
            </Text>
          </View>
        )}
        <View className="w-11">
          {camera.viewfinder?.hasTorch && !isQuotaExhausted && (
            <IconButton
              variant="onDark"
              icon={isTorchOn ? Zap : ZapOff}
              label={t(isTorchOn ? 'receipts.camera.torchOff' : 'receipts.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
      {plan && isQuotaExhausted ? (
        <QuotaMessage plan={plan} />
      ) : (
        <CameraFrame
          control={camera}
          isTorchOn={isTorchOn}
          hint={t(isOnline ? 'receipts.camera.hint' : 'receipts.camera.offlineHint')}
          fallbackAction={
            <Button
              variant="onDark"
              icon={ImageIcon}
              label={t('receipts.camera.library')}
              onPress={pickPhotos.run}
            />
          }
        />
      )}
      {(canShoot || firstShot) && <ShotStrip reviews={shots} onOpen={openDraft} />}
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <IconButton
            variant="onDark"
            icon={ImageIcon}
            label={t('receipts.camera.library')}
            isDisabled={isQuotaExhausted || pickPhotos.isPending}
            onPress={pickPhotos.run}
          />
        </View>
        <ShutterButton
          isDisabled={!camera.viewfinder || isQuotaExhausted || takePhoto.isPending}
          onPress={takePhoto.run}
        />
        <View className="flex-1 items-end">
          {firstShot && (
            <Button
              size="compact"
              label={t('receipts.camera.review', {count: shots.length})}
              isDisabled={takePhoto.isPending}
              onPress={() => openDraft(firstShot.entry.id)}
            />
          )}
        </View>
      </View>
    </CameraLayout>
  );
}
