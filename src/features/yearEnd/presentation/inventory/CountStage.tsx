import {AmountField} from '@/components/form/AmountField';
import {FieldError} from '@/components/form/FormField';
import {Button} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {HeroCard} from '@/components/ui/HeroCard';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {useSheet} from '@/hooks/useSheet';
import {useBooks} from '@/store/hooks';
import {computeItemYen} from '@aotoji/books/closing/inventory';
import {type InventoryItem, MAX_INVENTORY_ITEMS} from '@aotoji/books/records/inventoryCount';
import {formatNumber, formatYen} from '@aotoji/books/yen';
import {FlashList} from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  EMPTY_ITEM_FORM,
  type InventoryFormValues,
  type ItemFormValues,
  readItemForm,
} from '../../domain/inventoryForm';
import {formatQuantity} from '../../domain/numberText';
import {ItemSheet} from './ItemSheet';
import {StageHeader} from './StageHeader';

const COUNT_MODES = ['items', 'total'] as const;

/** `item` is null for a new one. It outlives the sheet, so dismissing that loses no input. */
interface ItemEdit {
  item: InventoryItem | null;
  values: ItemFormValues;
}
const NEW_ITEM_EDIT: ItemEdit = {item: null, values: EMPTY_ITEM_FORM};

function ItemRow({item, onPress}: {item: InventoryItem; onPress?: () => void}) {
  return (
    <View className="px-5 pb-2">
      <ListCard>
        <ListRow
          title={item.name}
          subtitle={`${formatQuantity(item.quantityThousandths)} × ${formatYen(item.unitCostYen)}`}
          numberOfLines={2}
          trailing={<Text variant="label">{formatYen(computeItemYen(item))}</Text>}
          onPress={onPress}
        />
      </ListCard>
    </View>
  );
}

interface CountStageProps {
  year: number;
  values: InventoryFormValues;
  closingYen: number;
  error: string | null;
  isEditable: boolean;
  onChange: (values: InventoryFormValues) => void;
}

function CountControls({
  year,
  values,
  error,
  onChange,
  onAddItem,
}: Pick<CountStageProps, 'year' | 'values' | 'error' | 'onChange'> & {onAddItem: () => void}) {
  const {t} = useTranslation();
  const previousItems = useBooks().inventoryCounts.get(String(year - 1))?.items ?? [];
  if (values.mode === 'total') {
    return (
      <AmountField
        label={t('yearEnd.inventory.total')}
        hint={t('yearEnd.inventory.totalHint')}
        placeholder=""
        value={values.totalText}
        error={error}
        onChangeText={totalText => onChange({...values, totalText})}
      />
    );
  }
  return (
    <>
      {values.items.length === 0 && (
        <Text variant="secondary" color="label">
          {t('yearEnd.inventory.itemsHint')}
        </Text>
      )}
      {values.items.length < MAX_INVENTORY_ITEMS ? (
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('yearEnd.inventory.addItem')}
          onPress={onAddItem}
        />
      ) : (
        <Notice
          tone="warning"
          message={t('yearEnd.inventory.itemLimit', {max: formatNumber(MAX_INVENTORY_ITEMS)})}
        />
      )}
      {values.items.length === 0 && previousItems.length > 0 && (
        <Button
          variant="secondary"
          size="compact"
          icon={Copy}
          label={t('yearEnd.inventory.copyItems')}
          onPress={() =>
            onChange({
              ...values,
              items: previousItems.map(item => ({...item, quantityThousandths: 0})),
            })
          }
        />
      )}
      <FieldError error={error} />
    </>
  );
}

export function CountStage({closingYen, isEditable, ...controls}: CountStageProps) {
  const {year, values, onChange} = controls;
  const {t} = useTranslation();
  const sheet = useSheet();
  const [edit, setEdit] = useState(NEW_ITEM_EDIT);

  function openItem(item: InventoryItem | null) {
    if (item !== edit.item) setEdit(item ? {item, values: readItemForm(item)} : NEW_ITEM_EDIT);
    sheet.open();
  }

  function finishEdit(items: InventoryItem[]) {
    onChange({...values, items});
    setEdit(NEW_ITEM_EDIT);
    sheet.control.onClose();
  }

  return (
    <>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        data={values.mode === 'items' ? values.items : []}
        renderItem={({item}) => (
          <ItemRow item={item} onPress={isEditable ? () => openItem(item) : undefined} />
        )}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3 pt-1">
            <StageHeader stage="count" />
            <HeroCard
              testID="closing-stock"
              label={t('yearEnd.inventory.closingStock', {year})}
              value={formatYen(closingYen)}
            />
            {isEditable && (
              <>
                <SegmentedControl
                  options={COUNT_MODES.map(mode => ({
                    value: mode,
                    label: t(`yearEnd.inventory.modes.${mode}`),
                  }))}
                  value={values.mode}
                  onChange={mode => onChange({...values, mode})}
                />
                <CountControls {...controls} onAddItem={() => openItem(null)} />
              </>
            )}
          </View>
        }
      />
      <ItemSheet
        {...sheet.control}
        values={edit.values}
        onChange={itemValues => setEdit({...edit, values: itemValues})}
        onSubmit={newItem =>
          finishEdit(
            edit.item
              ? values.items.map(item => (item === edit.item ? newItem : item))
              : [newItem, ...values.items],
          )
        }
        onRemove={
          edit.item ? () => finishEdit(values.items.filter(item => item !== edit.item)) : undefined
        }
      />
    </>
  );
}
