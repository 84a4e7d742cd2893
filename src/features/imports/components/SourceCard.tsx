import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';

type SourceCardProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  summary: string;
  action: TextButtonProps;
  /** Replaces the action with a spinner. */
  isLoading?: boolean;
}>;

/** Names the file or text under review. `children` are further rows. */
export function SourceCard({ icon, title, summary, action, isLoading, children }: SourceCardProps) {
  return (
    <ListCard>
      <View className="flex-row items-center gap-3 py-3">
        <IconTile icon={icon} tone="success" />
        <View className="flex-1">
          <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          {summary ? (
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
          ) : null}
        </View>
        {isLoading ? <ActivityIndicator /> : <TextButton {...action} />}
      </View>
      {children}
    </ListCard>
  );
}
