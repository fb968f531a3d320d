import {getAccountIcon} from '@/components/books/accountIcons';
import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {Icon, type IconComponent, IconDisc} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import type {Tone} from '@/theme/colors';
import type {Advice, Verdict} from '@aotoji/books/api/consult';
import Boxes from 'lucide-react-native/icons/boxes';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileCheck from 'lucide-react-native/icons/file-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const VERDICT_STYLES: Record<Verdict, {icon: IconComponent; tone: Tone}> = {
  yes: {icon: Check, tone: 'success'},
  no: {icon: X, tone: 'danger'},
  partly: {icon: ChartPie, tone: 'accent'},
  asset: {icon: Boxes, tone: 'accent'},
  depends: {icon: CircleQuestionMark, tone: 'warning'},
  information: {icon: Info, tone: 'accent'},
  'out-of-scope': {icon: Info, tone: 'neutral'},
};

function DetailRow({icon, label, value}: {icon: IconComponent; label: string; value: string}) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon icon={icon} color="muted" />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
    </View>
  );
}

interface AnswerCardProps {
  advice: Advice;
  /** Given while the follow-up question can be answered. */
  onReply?: (reply: string) => void;
  /** Given if the suggested account can be applied to the attached draft. */
  onApply?: () => void;
}

export function AnswerCard({advice, onReply, onApply}: AnswerCardProps) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const {verdict, topic, proof, followUp, suggestedAccount} = advice;
  const account = suggestedAccount && books.accounts.get(suggestedAccount.id);
  const isUndecided = verdict === 'depends';
  return (
    <Card testID="answer">
      <View className="flex-row items-center gap-3">
        <IconDisc {...VERDICT_STYLES[verdict]} />
        <View className="flex-1 items-start">
          <Text role="heading" aria-level={2} variant="heading">
            {advice.headline}
          </Text>
          {topic !== null && (
            <Text variant="caption" color="muted">
              {topic}
            </Text>
          )}
          {advice.source === 'model' && <Badge tone="warning" label={t('consult.modelAnswer')} />}
        </View>
      </View>
      {advice.explanation.split(/\n+/).map((paragraph, index) => (
        <Text key={index} selectable variant="secondary" color="label">
          {paragraph}
        </Text>
      ))}
      {followUp && <Text variant="bodyStrong">{followUp.question}</Text>}
      {followUp && onReply && (
        <ChipRow>
          {followUp.replies.map(reply => (
            <Chip key={reply} label={reply} onPress={() => onReply(reply)} />
          ))}
        </ChipRow>
      )}
      {(account || proof !== null) && (
        <View className="gap-2.5 rounded-xl bg-page p-3">
          {account && (
            <DetailRow
              icon={getAccountIcon(account)}
              label={t(isUndecided ? 'consult.candidateAccount' : 'consult.account')}
              value={formatAccount(account)}
            />
          )}
          {proof !== null && (
            <DetailRow icon={FileCheck} label={t('consult.proof')} value={proof} />
          )}
        </View>
      )}
      {onApply && (
        <Button
          size="compact"
          variant={isUndecided ? 'secondary' : 'primary'}
          label={t('consult.apply')}
          onPress={onApply}
        />
      )}
      <Text variant="caption" color="muted">
        {advice.disclaimer}
      </Text>
    </Card>
  );
}
