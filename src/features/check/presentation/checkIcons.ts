import type {IconComponent} from '@/components/ui/Icon';
import type {CheckId} from '@aotoji/books/checks/catalog';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Nfc from 'lucide-react-native/icons/nfc';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';

export const CHECK_ICONS: Record<CheckId, IconComponent> = {
  needsReview: Eye,
  amountUnconfirmed: JapaneseYen,
  noEvidence: Paperclip,
  duplicate: Copy,
  unpostedDrafts: FilePenLine,
  unbalancedEntry: Scale,
  unappliedChange: RefreshCwOff,
  receiptMismatch: ReceiptJapaneseYen,
  negativeBalance: Wallet,
  wrongSide: ArrowLeftRight,
  oldReceivable: Clock,
  openSuspense: Hourglass,
  paymentAsSale: CopyPlus,
  netOfWithholding: Scissors,
  nonBusinessIncome: PiggyBank,
  paymentAsExpense: CopyPlus,
  privateExpense: User,
  loanPrincipal: Landmark,
  depositExpensed: KeyRound,
  topUpExpensed: Nfc,
  cardBillExpensed: CreditCard,
  missingMonth: CalendarX,
  digitSlip: Calculator,
  oddAccount: Shuffle,
  excessMiscellaneous: Shapes,
  likelyFixedAsset: Laptop,
  wrongTaxCategory: Percent,
  oddTaxCategory: BadgePercent,
  salesThreshold: TrendingUp,
  yearEndStep: CalendarCheck,
  depreciationMethod: TrendingDown,
  assetLedger: BookOpen,
};
