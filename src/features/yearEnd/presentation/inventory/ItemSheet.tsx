import {AmountField} from '@/components/form/AmountField';
import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {Sheet, type SheetControl} from '@/components/ui/Sheet';
import type {InventoryItem} from '@aotoji/books/records/inventoryCount';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {evaluateItemForm, type ItemFormValues} from '../../domain/inventoryForm';

const SHEET_HEIGHT = 540;

interface ItemSheetProps extends SheetControl {
  values: ItemFormValues;
  onChange: (values: ItemFormValues) => void;
  onSubmit: (item: InventoryItem) => void;
  /** Given when an existing item is edited. */
  onRemove?: () => void;
}

export function ItemSheet({values, onChange, onSubmit, onRemove, ...sheet}: ItemSheetProps) {
  const {t} = useTranslation();
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const {errors, item} = evaluateItemForm(values);
  const shownErrors = hasFailedSubmit ? errors : undefined;

  function submitItem() {
    setHasFailedSubmit(item === null);
    if (item) onSubmit(item);
  }

  return (
    <Sheet
      {...sheet}
      title={t(onRemove ? 'yearEnd.inventory.editItem' : 'yearEnd.inventory.addItem')}
      height={SHEET_HEIGHT}
      footer={
        <>
          {onRemove && <Button variant="danger" label={t('common.delete')} onPress={onRemove} />}
          <Button
            className="flex-1"
            label={t(onRemove ? 'common.done' : 'common.add')}
            onPress={submitItem}
          />
        </>
      }
    >
      <TextField
        label={t('yearEnd.inventory.itemName')}
        value={values.name}
        error={shownErrors?.name}
        onChangeText={name => onChange({...values, name})}
      />
      <TextField
        label={t('yearEnd.inventory.quantity')}
        inputMode="decimal"
        returnKeyType="done"
        variant="bodyStrong"
        selectTextOnFocus
        value={values.quantityText}
        error={shownErrors?.quantity}
        onChangeText={quantityText => onChange({...values, quantityText})}
      />
      <AmountField
        label={t('yearEnd.inventory.unitCost')}
        hint={t('yearEnd.inventory.unitCostHint')}
        value={values.unitCostText}
        error={shownErrors?.unitCost}
        onChangeText={unitCostText => onChange({...values, unitCostText})}
      />
    </Sheet>
  );
}
