import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import type { DashboardCardKey } from '@/services/api/generated';
import { zDashboardCardKey } from '@/services/api/generated/zod.gen';
import type { Tone } from '@/theme/colors';
import { AppointmentsCard } from '../components/AppointmentsCard';
import type { CardProps } from '../components/CardSection';
import { DepositsCard } from '../components/DepositsCard';
import { MarginCard } from '../components/MarginCard';
import { MonthRevenueCard } from '../components/MonthRevenueCard';
import { NewRequestsCard } from '../components/NewRequestsCard';
import { RecentActivityCard } from '../components/RecentActivityCard';
import { ShortcutsCard } from '../components/ShortcutsCard';
import { SummaryCard } from '../components/SummaryCard';
import { UpcomingEventsCard } from '../components/UpcomingEventsCard';

interface DashboardCard {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  Content: ComponentType<CardProps>;
}

export const ALL_CARD_KEYS: DashboardCardKey[] = zDashboardCardKey.options;

export const DASHBOARD_CARDS: Record<DashboardCardKey, DashboardCard> = {
  summary: {
    title: 'Summary',
    description: 'The month at a glance',
    icon: 'speedometer-outline',
    tone: 'info',
    Content: SummaryCard,
  },
  upcomingEvents: {
    title: 'Upcoming events',
    description: 'Your next five',
    icon: 'musical-notes-outline',
    tone: 'info',
    Content: UpcomingEventsCard,
  },
  monthRevenue: {
    title: 'Month revenue',
    description: 'Booked this month',
    icon: 'bar-chart-outline',
    tone: 'success',
    Content: MonthRevenueCard,
  },
  newRequests: {
    title: 'New requests',
    description: 'Waiting for an answer',
    icon: 'mail-outline',
    tone: 'warning',
    Content: NewRequestsCard,
  },
  todaysAppointments: {
    title: "Today's appointments",
    description: 'Meetings and visits',
    icon: 'cafe-outline',
    tone: 'accent',
    Content: AppointmentsCard,
  },
  unconfirmedDeposits: {
    title: 'Unconfirmed deposits',
    description: 'Not paid yet',
    icon: 'wallet-outline',
    tone: 'warning',
    Content: DepositsCard,
  },
  subRentalMargin: {
    title: 'Sub-rental margin',
    description: 'This month and later',
    icon: 'swap-horizontal',
    tone: 'accent',
    Content: MarginCard,
  },
  shortcuts: {
    title: 'Shortcuts',
    description: 'Add in one tap',
    icon: 'flash-outline',
    tone: 'success',
    Content: ShortcutsCard,
  },
  recentActivity: {
    title: 'Recent activity',
    description: "Your team's latest changes",
    icon: 'notifications-outline',
    tone: 'neutral',
    Content: RecentActivityCard,
  },
};
