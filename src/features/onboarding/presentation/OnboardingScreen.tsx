import {TextField} from '@/components/form/TextField';
import {BrandMark} from '@/components/ui/BrandMark';
import {Button} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {SwitchRow} from '@/components/ui/ListRow';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useSessionManager} from '@/features/auth/presentation/useSession';
import {showErrorToast} from '@/hooks/useAction';
import {validateText} from '@/i18n/validation';
import {useHardwareBack} from '@/navigation/useHardwareBack';
import {getToday} from '@/services/today';
import {useUserRuntime} from '@/store/hooks';
import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import {ApiError} from '@aotoji/books/api/errors';
import {onboardingEndpoint} from '@aotoji/books/api/onboarding';
import {applyWrites, EMPTY_BOOKS} from '@aotoji/books/books';
import type {BusinessSetup} from '@aotoji/books/businessSetup';
import {getYear} from '@aotoji/books/dates';
import {LIMITS} from '@aotoji/books/limits';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  areOpeningBalancesValid,
  parseOpeningBalances,
  readOpeningBalanceTexts,
} from '../domain/openingBalanceForm';
import {FirstYearField} from './FirstYearField';
import {OpeningBalanceFields} from './OpeningBalanceFields';
import {type TaxChoice, TaxStatusFields} from './TaxStatusFields';

const STEPS = ['business', 'tax', 'opening'] as const;
const DEFAULT_CHART_BOOKS = applyWrites(
  EMPTY_BOOKS,
  DEFAULT_ACCOUNTS.map(record => ({collection: 'accounts', record})),
);

function useCreateBusiness() {
  const {api, recordSync} = useUserRuntime();
  return useMutation({
    async mutationFn(setup: BusinessSetup) {
      await api.call(onboardingEndpoint, setup).catch((error: unknown) => {
        // A retry after a lost response, or another device was first. The pull brings the books.
        if (!(error instanceof ApiError && error.code === 'already_onboarded')) throw error;
      });
      await recordSync.run();
    },
    onError: showErrorToast,
  });
}

export function OnboardingScreen() {
  const {t} = useTranslation();
  const {signOut} = useSessionManager();
  const createBusiness = useCreateBusiness();
  const [stepIndex, setStepIndex] = useState(0);
  const [name, setName] = useState('');
  const [hasTriedNext, setHasTriedNext] = useState(false);
  const [year, setYear] = useState(() => getYear(getToday()));
  const [taxChoice, setTaxChoice] = useState<TaxChoice>({
    taxStatus: 'exempt',
    simplifiedCategory: null,
  });
  const [isRentResidential, setIsRentResidential] = useState(false);
  const [balanceTexts, setBalanceTexts] = useState(() =>
    readOpeningBalanceTexts(DEFAULT_CHART_BOOKS),
  );

  const step = STEPS[stepIndex] ?? 'opening';
  const isLastStep = step === 'opening';
  const stepLabel = t('onboarding.step', {step: stepIndex + 1, stepCount: STEPS.length});
  const nameError = validateText(name, LIMITS.nameLength);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useHardwareBack(stepIndex > 0 ? showPreviousStep : undefined);

  function submitStep() {
    setHasTriedNext(true);
    if (nameError) return;
    if (!isLastStep) return setStepIndex(stepIndex + 1);
    createBusiness.mutate({
      name,
      year,
      ...taxChoice,
      isRentResidential,
      openingBalances: parseOpeningBalances(DEFAULT_CHART_BOOKS, balanceTexts),
    });
  }

  return (
    <Screen
      key={step}
      footer={
        <>
          {stepIndex > 0 && (
            <Button variant="secondary" label={t('common.back')} onPress={showPreviousStep} />
          )}
          <Button
            className="flex-1"
            label={t(isLastStep ? 'onboarding.finish' : 'common.next')}
            isDisabled={isLastStep && !areOpeningBalancesValid(DEFAULT_CHART_BOOKS, balanceTexts)}
            isLoading={createBusiness.isPending}
            onPress={submitStep}
          />
        </>
      }
    >
      <View className="mt-3 flex-row items-center gap-3">
        <BrandMark size={36} />
        <Text variant="label" color="muted" className="flex-1">
          {stepLabel}
        </Text>
        <Button
          variant="text"
          size="compact"
          className="-mr-3"
          label={t('auth.signOut')}
          onPress={signOut}
        />
      </View>
      <ProgressBar fraction={(stepIndex + 1) / STEPS.length} label={stepLabel} />
      <View className="my-2 gap-1">
        <Text role="heading" variant="title">
          {t(`onboarding.${step}.title`, {year})}
        </Text>
        <Text variant="secondary" color="muted">
          {t(`onboarding.${step}.subtitle`)}
        </Text>
      </View>
      {step === 'business' && (
        <View className="gap-5">
          <TextField
            label={t('onboarding.business.name')}
            placeholder={t('onboarding.business.namePlaceholder')}
            value={name}
            onChangeText={setName}
            error={hasTriedNext ? nameError : null}
          />
          <FirstYearField value={year} onChange={setYear} />
        </View>
      )}
      {step === 'tax' && (
        <>
          <TaxStatusFields value={taxChoice} onChange={setTaxChoice} />
          <ListCard>
            <SwitchRow
              title={t('onboarding.tax.homeRent')}
              subtitle={t('onboarding.tax.homeRentHint')}
              isOn={isRentResidential}
              onChange={setIsRentResidential}
            />
          </ListCard>
        </>
      )}
      {step === 'opening' && (
        <OpeningBalanceFields
          books={DEFAULT_CHART_BOOKS}
          texts={balanceTexts}
          onChange={setBalanceTexts}
        />
      )}
    </Screen>
  );
}
