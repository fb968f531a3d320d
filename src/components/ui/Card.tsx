import {Children, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

export function Card({className = '', isAlert = false, ...props}: ViewProps & {isAlert?: boolean}) {
  return (
    <View
      className={`gap-3 rounded-2xl border bg-card p-4 ${isAlert ? 'border-danger-border' : 'border-border'} ${className}`}
      {...props}
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({children, testID}: {children: ReactNode; testID?: string}) {
  return (
    <View testID={testID} className="rounded-2xl border border-border bg-card px-4">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </View>
  );
}
