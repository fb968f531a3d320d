import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {SwitchRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import {showErrorToast, useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/context';
import {useBooks, useSaveChange} from '@/store/hooks';
import type {Template} from '@aotoji/books/records/template';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  buildTemplate,
  canBeRoute,
  type TemplateForm,
  toTemplateWrite,
} from '../../domain/templateForm';
import {createTransactionForm, loadTransactionForm} from '../../domain/transactionForm';
import {validateTemplateForm} from '../../domain/validation';
import type {FormControl} from '../form/formControl';
import {ModeToggle, TransactionFields} from '../form/TransactionFields';
import {useValidatedForm} from '../form/useValidatedForm';

export function TemplateFormScreen({route}: ScreenProps<'TemplateForm'>) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const books = useBooks();
  const saveChange = useSaveChange();
  const template = books.templates.get(route.params?.templateId ?? '');
  const [templateId] = useState(() => template?.id ?? createId());

  function createForm(): TemplateForm {
    const content = template ?? route.params?.content;
    return {
      name: template?.name ?? (content?.description || content?.payee || ''),
      isTransportRoute: template?.isTransportRoute ?? false,
      transaction: content
        ? loadTransactionForm(books, content)
        : createTransactionForm(books, 'expense'),
    };
  }

  const {values, setValues, errors, validateForm, closeScreen} = useValidatedForm(
    createForm,
    validateTemplateForm,
  );
  const control: FormControl = {
    form: values.transaction,
    errors,
    onChange: transaction => setValues({...values, transaction}),
  };
  const writeTemplate = (record: Template) => saveChange(() => [toTemplateWrite(record)]);

  const saveTemplate = useAction(async () => {
    if (!validateForm()) return;
    await writeTemplate(buildTemplate(templateId, values));
    showToast({message: t('entry.templates.saved')});
    closeScreen();
  });

  const deleteTemplate = useAction(async (record: Template) => {
    await writeTemplate({...record, archived: true});
    const restoreTemplate = () => writeTemplate({...record, archived: false}).catch(showErrorToast);
    showToast({
      message: t('entry.templates.deleted'),
      action: {label: t('common.undo'), onPress: restoreTemplate},
    });
    closeScreen();
  });

  return (
    <Screen
      title={t(template ? 'entry.templates.edit' : 'entry.templates.create')}
      headerRight={<ModeToggle {...control} />}
      footer={
        <>
          {template && (
            <Button
              variant="danger"
              className="min-w-24"
              label={t('common.delete')}
              onPress={() => deleteTemplate.run(template)}
            />
          )}
          <Button className="flex-1" label={t('common.save')} onPress={saveTemplate.run} />
        </>
      }
    >
      <TextField
        label={t('entry.templates.name')}
        placeholder={t('entry.templates.namePlaceholder')}
        hint={t('entry.templates.amountHint')}
        error={errors.name}
        value={values.name}
        onChangeText={name => setValues({...values, name})}
      />
      <TransactionFields {...control} />
      {canBeRoute(values.transaction) && (
        <ListCard>
          <SwitchRow
            title={t('entry.templates.isRoute')}
            subtitle={t('entry.templates.isRouteHint')}
            isOn={values.isTransportRoute}
            onChange={isTransportRoute => setValues({...values, isTransportRoute})}
          />
        </ListCard>
      )}
    </Screen>
  );
}
