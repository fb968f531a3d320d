import type {IconComponent} from '@/components/ui/Icon';
import type {DefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import AppWindow from 'lucide-react-native/icons/app-window';
import Box from 'lucide-react-native/icons/box';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import Cog from 'lucide-react-native/icons/cog';
import Laptop from 'lucide-react-native/icons/laptop';
import Plug from 'lucide-react-native/icons/plug';

const ICONS_BY_ACCOUNT: Partial<Record<string, IconComponent>> = {
  buildings: Building,
  buildingFixtures: Plug,
  machinery: Cog,
  vehicles: Car,
  equipment: Laptop,
  software: AppWindow,
} satisfies Partial<Record<DefaultAccountId, IconComponent>>;

export function getAssetIcon(accountId: string): IconComponent {
  return ICONS_BY_ACCOUNT[accountId] ?? Box;
}
