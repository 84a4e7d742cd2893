import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { OutboxEntry } from '@/store/outbox-slice';
import { useRefusedMutation } from '../hooks/useRefusedMutation';

interface RefusedMutationCardProps {
  entry: OutboxEntry;
  onOpenCorrectionSheet: () => void;
}

export function RefusedMutationCard({ entry, onOpenCorrectionSheet }: RefusedMutationCardProps) {
  const { description, retryMutation, discardMutation } = useRefusedMutation(entry);
  const { action, fields, editor } = description;

  return (
    <Card className="gap-3 p-4">
      <View>
        {entry.recordLabel ? (
          <Text variant="caption" color="secondary">
            {action}
          </Text>
        ) : null}
        <Text variant="heading">{entry.recordLabel || action}</Text>
      </View>
      <Notice tone="danger" icon="alert-circle-outline" message={entry.refusalMessage} />
      {fields.map(({ label, text }) => (
        <View key={label}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {editor ? (
        <Button
          label="Correct"
          icon="create-outline"
          onPress={editor === 'sheet' ? onOpenCorrectionSheet : () => router.push(editor.href)}
        />
      ) : null}
      <View className="flex-row gap-3">
        <Button label="Retry" variant="secondary" className="flex-1" onPress={retryMutation} />
        <Button
          label="Discard"
          variant="danger"
          className="flex-1"
          onPress={() => void discardMutation()}
        />
      </View>
    </Card>
  );
}
