import {View} from 'react-native';
import {OptionRow} from './ListRow';
import {Sheet, type SheetControl} from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceSheetProps<Value> extends SheetControl {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

const HEADER_HEIGHT = 90;

export function ChoiceSheet<Value extends string | number>({
  choices,
  value,
  onSelect,
  ...sheet
}: ChoiceSheetProps<Value>) {
  const height = choices.reduce(
    (total, choice) => total + (choice.description ? 72 : 56),
    HEADER_HEIGHT,
  );
  return (
    <Sheet height={height} {...sheet}>
      <View role="radiogroup">
        {choices.map(choice => (
          <OptionRow
            key={choice.value}
            title={choice.label}
            subtitle={choice.description}
            isSelected={choice.value === value}
            onPress={() => {
              sheet.onClose();
              onSelect(choice.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
