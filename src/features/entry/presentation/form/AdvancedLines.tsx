import {IconButton} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {SwitchRow} from '@/components/ui/ListRow';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Text} from '@/components/ui/Text';
import {useBooks} from '@/store/hooks';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {LIMITS} from '@aotoji/books/limits';
import type {Side} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import X from 'lucide-react-native/icons/x';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  computeDifferenceYen,
  createLineForm,
  type LineForm,
  sumSideYen,
} from '../../domain/lineForms';
import {removeAt, updateAt} from '../../domain/listEdits';
import {hasTaxCategory} from '../../domain/simpleForm';
import type {FormErrors} from '../../domain/validation';
import {AccountRow, AmountRow, TaxCategoryRow} from './rows';

const SIDES: readonly Side[] = ['debit', 'credit'];

interface AdvancedLinesProps {
  lines: LineForm[];
  errors: FormErrors;
  onChange: (lines: LineForm[]) => void;
}

function LineEditor({line, lines, errors, onChange}: AdvancedLinesProps & {line: LineForm}) {
  const {t} = useTranslation();
  const books = useBooks();
  const index = lines.indexOf(line);
  const position = lines.filter(({side}) => side === line.side).indexOf(line) + 1;
  const name = t('entry.advanced.lineName', {side: t(`common.${line.side}`), position});
  const editLine = (fields: Partial<LineForm>) => onChange(updateAt(lines, index, fields));
  return (
    <View testID={`${line.side}-line-${position}`}>
      <View className="-mr-3 flex-row items-start gap-2">
        <AccountRow
          value={line}
          error={errors[`account.${index}`]}
          onChange={fields => editLine({...fields, isWithholding: false})}
        />
        <IconButton
          icon={X}
          label={t('entry.form.remove', {name})}
          onPress={() => onChange(removeAt(lines, index))}
        />
      </View>
      <AmountRow
        accessibilityLabel={t('entry.advanced.lineAmount', {name})}
        value={line}
        error={errors[`amount.${index}`]}
        onChange={editLine}
      />
      {hasTaxCategory(books, line) && <TaxCategoryRow value={line} onChange={editLine} />}
      {line.side === 'debit' && line.accountId === ACCOUNT_ID.ownerDrawings && (
        <SwitchRow
          title={t('entry.advanced.isWithholding')}
          isOn={line.isWithholding}
          onChange={isWithholding => editLine({isWithholding})}
        />
      )}
    </View>
  );
}

/** Free debit and credit lines under their live difference. */
export function AdvancedLines(props: AdvancedLinesProps) {
  const {t} = useTranslation();
  const {lines, errors, onChange} = props;
  const differenceYen = computeDifferenceYen(lines);
  return (
    <>
      <HeroCard
        testID="line-difference"
        label={t('entry.advanced.difference')}
        value={formatYen(differenceYen)}
        valueColor={differenceYen === 0 ? 'hero-gain' : 'hero-loss'}
      >
        <HeroTiles
          tiles={SIDES.map(side => ({
            label: t(`entry.advanced.totals.${side}`),
            value: formatYen(sumSideYen(lines, side)),
          }))}
        />
        {errors.total ? (
          <Text role="alert" variant="caption" color="hero-loss">
            {errors.total}
          </Text>
        ) : null}
      </HeroCard>
      {SIDES.map(side => {
        const sideLines = lines.filter(line => line.side === side);
        const addAction = {
          label: t(`entry.advanced.addLine.${side}`),
          onPress: () => onChange([...lines, createLineForm(side)]),
        };
        return (
          <Fragment key={side}>
            <SectionHeader
              title={t(`common.${side}`)}
              action={lines.length < LIMITS.entryLines ? addAction : undefined}
            />
            {sideLines.length > 0 && (
              <ListCard>
                {sideLines.map((line, index) => (
                  <LineEditor key={index} line={line} {...props} />
                ))}
              </ListCard>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
