import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-xl bg-border p-1">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-lg px-1 active:opacity-70 ${isSelected ? 'bg-card' : 'bg-border'}`}
          >
            <Text
              variant={isSelected ? 'label' : 'secondary'}
              color={isSelected ? 'ink' : 'label'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
