import {FormField} from '@/components/form/FormField';
import {PickerField, SelectField} from '@/components/form/SelectField';
import {Button} from '@/components/ui/Button';
import type {Choice} from '@/components/ui/ChoiceSheet';
import {OptionRow} from '@/components/ui/ListRow';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Sheet} from '@/components/ui/Sheet';
import {useSheet} from '@/hooks/useSheet';
import type {StatementLayout} from '@aotoji/books/imports/layout';
import {getCell, listColumns, type Table} from '@aotoji/books/imports/table';
import {directionSchema} from '@aotoji/books/records/entry';
import {AMOUNT_LAYOUTS, type ColumnMapping} from '@aotoji/books/records/importPreset';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const EXAMPLE_ROW_COUNT = 20;
const EXAMPLE_COUNT = 3;
const MAX_LABEL_LENGTH = 40;
const NO_COLUMN = -1;

/** Each column by its name, with some of its cells as examples. */
function useColumnChoices({rows}: Table, headerIndex: number | null): Choice<number>[] {
  const {t} = useTranslation();
  const bodyIndex = (headerIndex ?? -1) + 1;
  const exampleRows = rows.slice(bodyIndex, bodyIndex + EXAMPLE_ROW_COUNT);
  return listColumns(rows).map(column => {
    const examples = new Set(exampleRows.map(row => getCell(row, column)).filter(Boolean));
    const name = rows[bodyIndex - 1]?.cells[column]?.slice(0, MAX_LABEL_LENGTH);
    return {
      value: column,
      label: name || t('imports.mapping.columnNumber', {number: column + 1}),
      description: [...examples].slice(0, EXAMPLE_COUNT).join(' | ').slice(0, MAX_LABEL_LENGTH),
    };
  });
}

interface ColumnListFieldProps {
  label: string;
  choices: readonly Choice<number>[];
  columns: readonly number[];
  onChange: (columns: number[]) => void;
}

/** The chosen columns are joined in the order in which they were chosen. */
function ColumnListField({label, choices, columns, onChange}: ColumnListFieldProps) {
  const {t} = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <PickerField
        label={label}
        valueLabel={columns.map(column => choices[column]?.label).join(' + ') || undefined}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.control}
        title={label}
        footer={
          <Button className="flex-1" label={t('common.done')} onPress={sheet.control.onClose} />
        }
      >
        <View>
          {choices.map(({value, label: title, description}) => (
            <OptionRow
              key={value}
              role="checkbox"
              title={title}
              subtitle={description}
              isSelected={columns.includes(value)}
              onPress={() =>
                onChange(
                  columns.includes(value)
                    ? columns.filter(column => column !== value)
                    : [...columns, value],
                )
              }
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const FIELDS_BY_LAYOUT = {
  signed: ['amountColumn', 'directionColumn'],
  split: ['outColumn', 'inColumn'],
  balance: ['balanceColumn'],
} as const;

interface ColumnFieldsProps {
  table: Table;
  layout: StatementLayout;
  onChange: (changes: Partial<ColumnMapping>) => void;
}

export function ColumnFields({table, layout: {headerIndex, mapping}, onChange}: ColumnFieldsProps) {
  const {t} = useTranslation();
  const choices = useColumnChoices(table, headerIndex);
  return (
    <>
      {(['dateColumns', 'descriptionColumns'] as const).map(field => (
        <ColumnListField
          key={field}
          label={t(`imports.mapping.fields.${field}`)}
          choices={choices}
          columns={mapping[field]}
          onChange={columns => onChange({[field]: columns})}
        />
      ))}
      <FormField label={t('imports.mapping.fields.amountLayout')}>
        <SegmentedControl
          options={AMOUNT_LAYOUTS.map(value => ({
            value,
            label: t(`imports.mapping.amountLayouts.${value}`),
          }))}
          value={mapping.amountLayout}
          onChange={amountLayout => onChange({amountLayout})}
        />
      </FormField>
      <View className="flex-row flex-wrap gap-3">
        {FIELDS_BY_LAYOUT[mapping.amountLayout].map(field => (
          <View key={field} className="grow basis-40">
            <SelectField
              label={t(`imports.mapping.fields.${field}`)}
              choices={[...choices, {value: NO_COLUMN, label: t('imports.mapping.noColumn')}]}
              value={mapping[field] ?? NO_COLUMN}
              onChange={column => onChange({[field]: column === NO_COLUMN ? null : column})}
            />
          </View>
        ))}
      </View>
      {mapping.amountLayout === 'signed' && (
        <FormField label={t('imports.mapping.fields.positiveDirection')}>
          <SegmentedControl
            options={directionSchema.options.map(value => ({
              value,
              label: t(`imports.mapping.positiveDirections.${value}`),
            }))}
            value={mapping.positiveDirection}
            onChange={positiveDirection => onChange({positiveDirection})}
          />
        </FormField>
      )}
    </>
  );
}
