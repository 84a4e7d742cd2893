import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Puts fields side by side, at equal widths. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row items-start gap-3">
      {Children.map(children, (field) => (
        <View className="flex-1">{field}</View>
      ))}
    </View>
  );
}
