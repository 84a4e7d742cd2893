import dayjs from 'dayjs';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { selectEventsWithDepositDue } from '@/domain/payments';
import { selectNewRequests } from '@/domain/requests';
import { useAppSelector } from '@/hooks/useWorkspace';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/fonts';
import { getMonth } from '@/utils/dates';
import { formatNumber } from '@/utils/text';
import { selectClashingEvents, selectMonthEventCount } from '../utils/card-selectors';
import type { CardProps } from './CardSection';

interface Statistic {
  count: number;
  singular: string;
  plural: string;
  icon: IconName;
  href: string;
}

function StatisticButton({ count, singular, plural, icon, href }: Statistic) {
  const label = count === 1 ? singular : plural;
  const textProps = {
    color: 'on-primary',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
  } as const;
  return (
    <Pressable
      role="button"
      aria-label={`${count} ${label}`}
      onPress={() => router.navigate(href)}
      className="flex-1 items-center active:opacity-60"
    >
      <View className="mb-1 h-10 w-10 items-center justify-center rounded-full bg-white/15">
        <Icon name={icon} color="on-primary" />
      </View>
      <Text variant="title" {...textProps}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" {...textProps}>
        {label}
      </Text>
    </Pressable>
  );
}

export function SummaryCard({ now, today }: CardProps) {
  const clashingEvents = useAppSelector((state) => selectClashingEvents(state, now), shallowEqual);
  const statistics: Statistic[] = [
    {
      count: useAppSelector((state) => selectMonthEventCount(state, getMonth(today))),
      singular: 'Event',
      plural: 'Events',
      icon: 'musical-notes-outline',
      href: '/events?segment=events',
    },
    {
      count: useAppSelector(selectNewRequests).length,
      singular: 'Request',
      plural: 'Requests',
      icon: 'mail-unread-outline',
      href: '/events?segment=requests',
    },
    {
      count: useAppSelector(selectEventsWithDepositDue).length,
      singular: 'Deposit',
      plural: 'Deposits',
      icon: 'wallet-outline',
      href: '/finance?tab=deposits',
    },
    {
      count: clashingEvents.length,
      singular: 'Clash',
      plural: 'Clashes',
      icon: 'warning-outline',
      href: clashingEvents[0] ? `/events/${clashingEvents[0].id}/equipment` : '/inventory',
    },
  ];

  return (
    <View className="gap-3 rounded-card bg-primary py-4">
      <Text role="heading" variant="row" color="on-primary" className="px-4">
        {dayjs(today).format('MMMM')} at a glance
      </Text>
      <View className="flex-row px-2">
        {statistics.map((statistic, index) => (
          <Fragment key={statistic.plural}>
            {index > 0 && <View className="w-px bg-white/20" />}
            <StatisticButton {...statistic} />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
