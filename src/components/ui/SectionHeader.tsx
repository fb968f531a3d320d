import {View} from 'react-native';
import {Button, type ButtonAction} from './Button';
import {Text} from './Text';

export function SectionHeader({title, action}: {title: string; action?: ButtonAction}) {
  return (
    <View className="-mb-2 -mt-1 min-h-11 flex-row items-center justify-between">
      <Text role="heading" aria-level={2} variant="label" color="label" className="shrink">
        {title}
      </Text>
      {action && <Button variant="text" size="compact" className="-mr-3" {...action} />}
    </View>
  );
}
