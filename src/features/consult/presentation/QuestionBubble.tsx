import {Text} from '@/components/ui/Text';
import {View} from 'react-native';

export function QuestionBubble({text, caption}: {text: string; caption?: string}) {
  return (
    <View className="items-end gap-1 pl-8">
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
      <View className="max-w-full rounded-2xl rounded-br-md bg-primary px-4 py-2.5">
        <Text selectable color="on-primary">
          {text}
        </Text>
      </View>
    </View>
  );
}
