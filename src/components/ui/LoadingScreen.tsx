import {View} from 'react-native';
import {BrandMark} from './BrandMark';
import {Spinner} from './Icon';
import {Text} from './Text';

/** Continues the native splash screen. With a message, it also shows a spinner. */
export function LoadingScreen({message}: {message?: string}) {
  return (
    <View className="flex-1 items-center justify-center gap-5 bg-page px-8">
      <BrandMark size={96} />
      {message !== undefined && (
        <>
          <Spinner />
          <Text variant="secondary" color="muted" className="text-center">
            {message}
          </Text>
        </>
      )}
    </View>
  );
}
