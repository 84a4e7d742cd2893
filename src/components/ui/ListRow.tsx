import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

type ListRowProps = PropsWithChildren<{
  title: string;
  subtitle?: string | null;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Shown beside the text, or under it on a narrow screen. */
  badges?: ReactNode;
  /** Shown inside the pressable area. A pressable row defaults to a chevron; null hides it. */
  trailing?: ReactNode;
  /** Controls of their own, shown outside the pressable area. */
  actions?: ReactNode;
  onPress?: () => void;
}>;

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 py-3';

/** `children` go under the subtitle. A row that opens nothing shows its whole title. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  badges,
  trailing,
  actions,
  onPress,
  children,
}: ListRowProps) {
  const isNarrow = useIsNarrowScreen();
  const hasChevron = onPress !== undefined && trailing === undefined && !actions;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="row" color={titleColor} numberOfLines={onPress ? 2 : undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {badges && isNarrow ? (
          <View className="mt-1 flex-row flex-wrap gap-1">{badges}</View>
        ) : null}
      </View>
      {badges && !isNarrow ? <View className="items-end gap-1">{badges}</View> : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={`${CONTENT_CLASSES} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {actions}
    </View>
  );
}
