import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme/shadows';

export function Card({ className = 'p-4', children }: PropsWithChildren<{ className?: string }>) {
  return (
    <View style={SHADOWS.card} className={`rounded-card bg-surface ${className}`}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
