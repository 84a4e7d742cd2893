import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type EmptyViewProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
}>;

/** `children` are its buttons. */
export function EmptyView({ icon, title, message, children }: EmptyViewProps) {
  return (
    <View className="grow items-center justify-center px-5 py-8">
      <View className="mb-6 h-[132px] w-[132px] items-center justify-center rounded-full bg-primary-tint">
        <View className="h-[92px] w-[92px] items-center justify-center rounded-full bg-surface">
          <Icon name={icon} size={42} color="info" />
        </View>
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="mt-2 text-center">
        {message}
      </Text>
      {children ? <View className="mt-6 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}

export function NoResultsView({
  message = 'Check the spelling, or try fewer words.',
}: {
  message?: string;
}) {
  return <EmptyView icon="search" title="No matches" message={message} />;
}
