import {type Choice, ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {ListRow} from '@/components/ui/ListRow';
import {useSheet} from '@/hooks/useSheet';
import {type LanguagePreference, useLanguagePreference} from '@/store/languagePreference';
import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';

export function LanguageRow() {
  const {t} = useTranslation();
  const {language} = useLanguagePreference();
  const sheet = useSheet();
  // Each language is named in itself, so that it can be found from the other.
  const choices: Choice<LanguagePreference>[] = [
    {value: 'device', label: t('settings.deviceLanguage')},
    {value: 'ja', label: '日本語'},
    {value: 'en', label: 'English'},
  ];
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        subtitle={choices.find(({value}) => value === language)?.label}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.control}
        title={t('settings.language')}
        choices={choices}
        value={language}
        onSelect={value => useLanguagePreference.setState({language: value})}
      />
    </>
  );
}
