import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

const INSET_CLASSES = {
  screen: {margin: '-mx-5', padding: 'px-5'},
  card: {margin: '-mx-4', padding: 'px-4'},
};

/** One row of chips that scrolls sideways through the padding of its container. */
export function ChipScroller({
  container = 'screen',
  children,
}: {
  container?: keyof typeof INSET_CLASSES;
  children: ReactNode;
}) {
  const {margin, padding} = INSET_CLASSES[container];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={`grow-0 ${margin}`}
      contentContainerClassName={`gap-2 ${padding}`}
    >
      {children}
    </ScrollView>
  );
}
