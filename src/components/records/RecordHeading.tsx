import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { UnsyncedBadge } from './UnsyncedBadge';

type RecordHeadingProps = PropsWithChildren<{
  recordId: string;
  title: string;
  caption: string;
}>;

/** The top of a detail screen. `children` are its badges. */
export function RecordHeading({ recordId, title, caption, children }: RecordHeadingProps) {
  return (
    <View className="gap-2 pb-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        {children}
        <UnsyncedBadge recordId={recordId} />
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}
