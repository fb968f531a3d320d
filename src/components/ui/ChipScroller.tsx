import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

/** One row of chips that scrolls sideways through the gutters of a screen or sheet. */
export function ChipScroller({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
