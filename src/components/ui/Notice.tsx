import { View } from 'react-native';
import { TONE_FILL_CLASSES, type Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: TextButtonProps;
}

export function Notice({ tone, icon, title, message, action }: NoticeProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row items-center gap-3 rounded-card px-4 py-3 ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon name={icon} size={22} color={tone} />
      <View className="flex-1 items-start">
        {title ? (
          <Text weight="bold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {action && (
          <View className="mt-1">
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
