import { Text } from '@/components/ui/Text';

export function RowWarning({ text }: { text?: string }) {
  return text ? (
    <Text variant="caption" weight="medium" color="danger">
      {text}
    </Text>
  ) : null;
}
