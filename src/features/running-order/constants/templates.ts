import type { StepPlan } from '../utils/step-plans';

export interface RunningOrderTemplate extends StepPlan {
  name: string;
  icon: 'heart-outline' | 'gift-outline' | 'briefcase-outline';
}

export const RUNNING_ORDER_TEMPLATES: RunningOrderTemplate[] = [
  {
    name: 'Wedding',
    icon: 'heart-outline',
    startTime: '18:00',
    steps: [
      { time: '18:00', label: 'Drinks reception' },
      { time: '19:30', label: 'Grand entrance' },
      { time: '19:45', label: 'Dinner' },
      { time: '21:00', label: 'Speeches' },
      { time: '22:00', label: 'Cake' },
      { time: '22:30', label: 'First dance' },
      { time: '22:40', label: 'Dance floor opens' },
      { time: '23:30', label: 'Bouquet toss' },
      { time: '01:50', label: 'Last song' },
    ],
  },
  {
    name: 'Birthday',
    icon: 'gift-outline',
    startTime: '20:00',
    steps: [
      { time: '20:00', label: 'Guests arrive' },
      { time: '20:30', label: 'Guest of honour arrives' },
      { time: '20:45', label: 'Buffet' },
      { time: '21:45', label: 'Toast and cake' },
      { time: '22:00', label: 'Dance floor opens' },
      { time: '00:50', label: 'Last song' },
    ],
  },
  {
    name: 'Corporate',
    icon: 'briefcase-outline',
    startTime: '19:00',
    steps: [
      { time: '19:00', label: 'Welcome drinks' },
      { time: '19:45', label: 'Opening speech' },
      { time: '20:00', label: 'Dinner' },
      { time: '21:15', label: 'Awards' },
      { time: '21:45', label: 'Dance floor opens' },
      { time: '23:50', label: 'Last song' },
    ],
  },
];
