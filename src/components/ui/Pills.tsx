import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/fonts';
import { formatNumber } from '@/utils/text';
import { Text } from './Text';

export interface PillOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface PillsProps<Value> {
  options: PillOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A scrolling row of filters or tabs. It spans the screen's width and brings its own padding. */
export function Pills<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: PillsProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = layouts[selectedValue];

  useEffect(() => {
    if (!selectedLayout) return;
    const centredOffset = selectedLayout.x - (windowWidth - selectedLayout.width) / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centredOffset) });
  }, [selectedLayout, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {options.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={4}
            onPress={() => onSelect(value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts((current) => ({ ...current, [value]: layout }))
            }
            className={`min-h-9 justify-center rounded-full px-3.5 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-muted'}`}
          >
            <Text
              weight="medium"
              color={isSelected ? 'on-primary' : 'secondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {count === undefined ? label : `${label} ${formatNumber(count)}`}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
