import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  describeLineSource,
  describeQuantityChange,
  isLineChecked,
  type PackingLine,
  type PackingStage,
} from '@/domain/packing-list';
import { joinDetails } from '@/utils/text';
import { QuantityText } from './QuantityText';

interface PackingLineRowProps {
  line: PackingLine;
  stage: PackingStage;
  onChange: (isChecked: boolean) => void;
}

export function PackingLineRow({ line, stage, onChange }: PackingLineRowProps) {
  const isChecked = isLineChecked(line, stage);
  const quantityChange = describeQuantityChange(line, stage);
  const hasLoadingCheck = line.checks.some((check) => check.stage === 'loaded');
  const subtitle = joinDetails([
    describeLineSource(line),
    stage === 'returned' && !hasLoadingCheck && 'Not ticked as loaded',
  ]);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isChecked ? 'success' : 'secondary'}
      />
      <View className="flex-1">
        <Text variant="row" color={isChecked ? 'secondary' : 'foreground'}>
          {line.name}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {quantityChange ? (
          <Text variant="caption" weight="medium" color="warning">
            {quantityChange}
          </Text>
        ) : null}
      </View>
      <QuantityText quantity={line.quantity} />
    </Pressable>
  );
}
