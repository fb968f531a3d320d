import {AmountField, regroupAmountText} from '@/components/form/AmountField';
import {IconButton} from '@/components/ui/Button';
import {useFormatters} from '@/i18n/useFormatters';
import type {Account} from '@aotoji/books/records/account';
import Diff from 'lucide-react-native/icons/diff';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinSign, splitSign, validateBalanceText} from '../domain/openingBalanceForm';

interface OpeningBalanceFieldProps {
  account: Account;
  text: string;
  onChange: (text: string) => void;
}

/** A phone's number pad has no minus key, so an account that can be overdrawn has a sign button. */
export function OpeningBalanceField({account, text, onChange}: OpeningBalanceFieldProps) {
  const {t} = useTranslation();
  const {formatAccount, explainAccount} = useFormatters();
  const {isNegative, amountText} = splitSign(text);
  const negativeHint = t(
    account.type === 'asset'
      ? 'onboarding.opening.negativeAsset'
      : 'onboarding.opening.negativeLiability',
  );

  function changeText(newText: string) {
    const typed = splitSign(newText);
    onChange(joinSign(typed.isNegative, regroupAmountText(typed.amountText)));
  }

  return (
    <AmountField
      label={formatAccount(account)}
      hint={isNegative ? negativeHint : explainAccount(account)}
      error={validateBalanceText(text)}
      value={text}
      onChangeText={changeText}
      trailing={
        (account.paymentKind === 'bank' || isNegative) && (
          <View className="-mr-2">
            <IconButton
              variant="text"
              icon={Diff}
              label={t('onboarding.opening.toggleSign')}
              onPress={() => onChange(joinSign(!isNegative, amountText))}
            />
          </View>
        )
      }
    />
  );
}
