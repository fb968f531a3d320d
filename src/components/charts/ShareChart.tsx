import {formatYen} from '@aotoji/books/yen';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, View} from 'react-native';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';

interface ShareChartProps {
  title: string;
  /** Positive amounts. The largest one fills its bar. */
  shares: readonly {label: string; amountYen: number; onPress: () => void}[];
}

export function ShareChart({title, shares}: ShareChartProps) {
  const maxYen = Math.max(...shares.map(share => share.amountYen));
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      <View className="-mt-2">
        {shares.map(({label, amountYen, onPress}, index) => (
          <Pressable
            key={index}
            role="button"
            onPress={() => onPress()}
            className="min-h-11 justify-center gap-1 py-2 active:opacity-60"
          >
            <View className="flex-row items-center gap-2">
              <Text variant="secondary" numberOfLines={2} className="flex-1">
                {label}
              </Text>
              <Text variant="label">{formatYen(amountYen)}</Text>
              <Icon icon={ChevronRight} color="muted" size={16} />
            </View>
            <View aria-hidden>
              <ProgressBar fraction={amountYen / maxYen} label={label} />
            </View>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
