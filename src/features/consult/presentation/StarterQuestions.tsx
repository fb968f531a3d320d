import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';

const GENERAL_STARTERS = [
  {name: 'computer', icon: Laptop},
  {name: 'rent', icon: House},
  {name: 'lunch', icon: Utensils},
  {name: 'pension', icon: Landmark},
] as const;

const DRAFT_STARTERS = [
  {name: 'draftExpense', icon: ReceiptJapaneseYen},
  {name: 'draftAccount', icon: Briefcase},
  {name: 'draftMixed', icon: ChartPie},
] as const;

export function StarterQuestions({
  hasDraft,
  onSelect,
}: {
  hasDraft: boolean;
  onSelect: (question: string) => void;
}) {
  const {t} = useTranslation();
  return (
    <ListCard>
      {(hasDraft ? DRAFT_STARTERS : GENERAL_STARTERS).map(({name, icon}) => {
        const question = t(`consult.starters.${name}`);
        return (
          <ListRow
            key={name}
            icon={icon}
            title={question}
            hasChevron={false}
            onPress={() => onSelect(question)}
          />
        );
      })}
    </ListCard>
  );
}
