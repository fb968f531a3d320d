import {View} from 'react-native';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  isOnHero?: boolean;
  /** For a bar whose being full is bad news, such as a used-up quota. */
  isWarning?: boolean;
}

export function ProgressBar({
  fraction,
  label,
  isOnHero = false,
  isWarning = false,
}: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const normalClass = isOnHero ? 'bg-hero-gain' : 'bg-primary';
  const warningClass = isOnHero ? 'bg-hero-loss' : 'bg-warning';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full ${isOnHero ? 'bg-hero-track' : 'bg-track'}`}
    >
      <View
        className={`h-full rounded-full ${isWarning ? warningClass : normalClass}`}
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
