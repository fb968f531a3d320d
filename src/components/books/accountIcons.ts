import type {DefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import type {Account, AccountType} from '@aotoji/books/records/account';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TrainFront from 'lucide-react-native/icons/train-front';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type {IconComponent} from '../ui/Icon';

const ICONS_BY_ACCOUNT: Partial<Record<string, IconComponent>> = {
  travel: TrainFront,
  communication: Smartphone,
  supplies: ShoppingBag,
  meetings: Coffee,
  entertainment: Utensils,
  publications: BookOpen,
  utilities: Lightbulb,
  rent: House,
  advertising: Megaphone,
  shipping: Truck,
  purchases: Package,
  outsourcing: Users,
  wages: Users,
  vehicleCosts: Car,
  taxesAndDues: Landmark,
} satisfies Partial<Record<DefaultAccountId, IconComponent>>;

const ICONS_BY_TYPE: Record<AccountType, IconComponent> = {
  asset: ArrowLeftRight,
  liability: ArrowLeftRight,
  equity: UserRound,
  revenue: Briefcase,
  expense: ReceiptJapaneseYen,
};

export function getAccountIcon(account: Account | undefined): IconComponent {
  return ICONS_BY_ACCOUNT[account?.id ?? ''] ?? ICONS_BY_TYPE[account?.type ?? 'expense'];
}
