import {useIsOnline} from '@/api/network';
import {IconButton} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Sheet} from '@/components/ui/Sheet';
import {Skeleton} from '@/components/ui/Skeleton';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useSheet} from '@/hooks/useSheet';
import {describeError} from '@/i18n/describeError';
import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import type {Exchange} from '@aotoji/books/api/consult';
import type {Account} from '@aotoji/books/records/account';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AnswerCard} from './AnswerCard';
import {Composer} from './Composer';
import {DraftBanner} from './DraftBanner';
import {ExchangeList} from './ExchangeList';
import {StarterQuestions} from './StarterQuestions';
import {useAttachedDraft} from './useAttachedDraft';
import {type Conversation, useConversation} from './useConversation';

const STARTER_SHEET_HEIGHT = 400;

function ConnectionNotice({
  isOnline,
  conversation: {ask, history},
  onRetry,
}: {
  isOnline: boolean;
  conversation: Conversation;
  onRetry: (question: string) => void;
}) {
  const {t} = useTranslation();
  const label = t('common.retry');
  if (!isOnline) return <Notice tone="warning" icon={CloudOff} message={t('consult.offline')} />;
  if (ask.isError) {
    return (
      <Notice
        tone="danger"
        message={describeError(ask.error)}
        action={{label, onPress: () => onRetry(ask.variables)}}
      />
    );
  }
  return history.isError ? (
    <Notice
      tone="warning"
      message={t('consult.historyFailed')}
      action={{label, onPress: history.refetch}}
    />
  ) : null;
}

export function ConsultScreen({navigation, route}: ScreenProps<'Consult'>) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const isOnline = useIsOnline();
  const starterSheet = useSheet();
  const {draft, findApplicableAccount, saveAccount} = useAttachedDraft(route.params?.draftId);
  const conversation = useConversation(draft);
  const {exchanges, history, ask} = conversation;
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '');
  const canSend = isOnline && !ask.isPending && !ask.isError;
  const isEmpty = exchanges.length === 0 && !ask.isPending;

  function sendQuestion(question: string): void {
    Keyboard.dismiss();
    // The field is cleared only once the answer has arrived, so a failure loses nothing.
    ask.mutate(question, {
      onSuccess: () => setText(current => (current === question ? '' : current)),
    });
  }

  function editText(newText: string): void {
    setText(newText);
    if (ask.isError) ask.reset();
  }

  function selectStarter(question: string): void {
    starterSheet.control.onClose();
    if (canSend) sendQuestion(question);
    else if (text === '') editText(question);
  }

  const applyAccount = useAction(async (account: Account) => {
    await saveAccount(account);
    showToast({message: t('consult.applied', {account: formatAccount(account)})});
    navigation.goBack();
  });

  function renderAnswer(exchange: Exchange) {
    const isInConversation = exchange.entryId === (draft?.id ?? null);
    const canReply = canSend && isInConversation && exchange === exchanges.at(-1);
    const account = findApplicableAccount(exchange);
    return (
      <AnswerCard
        advice={exchange}
        onReply={canReply ? sendQuestion : undefined}
        onApply={account && (() => applyAccount.run(account))}
      />
    );
  }

  const starterQuestions = (
    <StarterQuestions hasDraft={draft !== undefined} onSelect={selectStarter} />
  );

  return (
    <Screen
      title={t('consult.title')}
      isScrollable={isEmpty}
      headerRight={
        !isEmpty && (
          <IconButton
            variant="secondary"
            icon={Lightbulb}
            label={t('consult.starters.show')}
            onPress={starterSheet.open}
          />
        )
      }
      footer={
        <View className="flex-1 gap-2">
          <ConnectionNotice
            isOnline={isOnline}
            conversation={conversation}
            onRetry={sendQuestion}
          />
          <Composer
            text={text}
            canSend={canSend}
            onChangeText={editText}
            onSend={() => sendQuestion(text)}
          />
        </View>
      }
    >
      {draft && (
        <View className={isEmpty ? '' : 'px-5 pb-2 pt-1'}>
          <DraftBanner draft={draft} />
        </View>
      )}
      {!isEmpty && <ExchangeList conversation={conversation} renderAnswer={renderAnswer} />}
      {isEmpty && history.isPending && <Skeleton heights={[44, 220]} />}
      {isEmpty && !history.isPending && (
        <>
          <EmptyState
            icon={MessageCircleQuestionMark}
            title={t(draft ? 'consult.intro.draftTitle' : 'consult.intro.title')}
            message={t(draft ? 'consult.intro.draftMessage' : 'consult.intro.message')}
          />
          <SectionHeader title={t('consult.starters.title')} />
          {starterQuestions}
        </>
      )}
      <Sheet
        {...starterSheet.control}
        title={t('consult.starters.title')}
        height={STARTER_SHEET_HEIGHT}
      >
        {starterQuestions}
      </Sheet>
    </Screen>
  );
}
