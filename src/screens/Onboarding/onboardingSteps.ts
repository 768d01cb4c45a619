import type {LucideIcon} from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Timer from 'lucide-react-native/icons/timer';
import type {ColorName} from '../../theme/colors';

export interface OnboardingStep {
  name: 'weeks' | 'durations' | 'score' | 'health' | 'weekStart';
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
}

export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    name: 'weeks',
    icon: CalendarCheck,
    color: 'accent',
    title: 'Think in weeks',
    message:
      'Choose how often you want to move each week. Any day will do, and rest days are part of the plan.',
  },
  {
    name: 'durations',
    icon: Timer,
    color: 'running',
    title: 'Short sessions count',
    message:
      'Every goal has a minimum and an ideal length. On a busy day, the minimum earns most of the credit.',
  },
  {
    name: 'score',
    icon: CircleGauge,
    color: 'strength',
    title: 'One score a week',
    message:
      'Your Idem Score shows how consistent your week is across all your goals. Every week starts fresh.',
  },
  {
    name: 'health',
    icon: HeartPulse,
    color: 'dance',
    title: 'Add Apple Health?',
    message:
      'Workouts arrive by themselves, and suggestions ease off when you need it. The app only reads, and sends nothing anywhere.',
  },
  {
    name: 'weekStart',
    icon: CalendarDays,
    color: 'cycling',
    title: 'When does your week start?',
    message: 'You can change this later in Settings.',
  },
];
