import {Text} from '@/components/ui/Text';
import {View} from 'react-native';

interface FigureRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its value. The value moves to its own line when both do not fit. */
export function FigureRow({label, value, isTotal = false}: FigureRowProps) {
  return (
    <View
      accessible
      className={`flex-row flex-wrap items-baseline gap-x-3 ${isTotal ? 'border-t border-border pt-3' : ''}`}
    >
      <Text
        variant={isTotal ? 'label' : 'secondary'}
        color={isTotal ? 'ink' : 'muted'}
        className="shrink"
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'bodyStrong' : 'label'} className="ml-auto shrink text-right">
        {value}
      </Text>
    </View>
  );
}
