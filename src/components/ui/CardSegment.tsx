import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divider } from './Card';

type CardSegmentProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of what looks like a `ListCard`, for a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
