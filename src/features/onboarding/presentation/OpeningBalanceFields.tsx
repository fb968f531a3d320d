import {AccountPicker} from '@/components/books/AccountPicker';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {HeroCard} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {useSheet} from '@/hooks/useSheet';
import {type Books, getAccount} from '@aotoji/books/books';
import {LIMITS} from '@aotoji/books/limits';
import {formatYen} from '@aotoji/books/yen';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {
  computeCapitalYen,
  isCapitalTooLarge,
  type OpeningBalanceTexts,
} from '../domain/openingBalanceForm';
import {OpeningBalanceField} from './OpeningBalanceField';

interface OpeningBalanceFieldsProps {
  books: Books;
  texts: OpeningBalanceTexts;
  onChange: (texts: OpeningBalanceTexts) => void;
}

export function OpeningBalanceFields({books, texts, onChange}: OpeningBalanceFieldsProps) {
  const {t} = useTranslation();
  const picker = useSheet();
  const capitalYen = computeCapitalYen(books, texts);
  return (
    <>
      <Card>
        {Object.entries(texts).map(([accountId, text]) => (
          <OpeningBalanceField
            key={accountId}
            account={getAccount(books, accountId)}
            text={text}
            onChange={newText => onChange({...texts, [accountId]: newText})}
          />
        ))}
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('onboarding.opening.addAccount')}
          onPress={picker.open}
        />
      </Card>
      {isCapitalTooLarge(books, texts) && (
        <Notice
          tone="danger"
          message={t('onboarding.opening.capitalTooLarge', {max: formatYen(LIMITS.amountYen)})}
        />
      )}
      <HeroCard label={t('onboarding.opening.capital')} value={formatYen(capitalYen)}>
        <Text variant="caption" color="hero-label">
          {t('onboarding.opening.capitalHint')}
        </Text>
      </HeroCard>
      <AccountPicker
        {...picker.control}
        books={books}
        isSelectable={({id, type}) => (type === 'asset' || type === 'liability') && !(id in texts)}
        onSelect={account => onChange({...texts, [account.id]: ''})}
      />
    </>
  );
}
