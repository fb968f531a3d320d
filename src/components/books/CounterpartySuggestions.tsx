import {useBooks} from '@/store/hooks';
import {foldText} from '@aotoji/books/text';
import {Chip, ChipRow} from '../ui/Chip';

const MAX_SUGGESTION_COUNT = 4;

/** Known counterparties whose names contain the typed text. */
export function CounterpartySuggestions({
  text,
  onSelect,
}: {
  text: string;
  onSelect: (name: string) => void;
}) {
  const {counterparties} = useBooks();
  const foldedText = foldText(text);
  if (foldedText === '') return null;
  const matches = [...counterparties.values()].filter(
    ({name, archived}) => !archived && name !== text && foldText(name).includes(foldedText),
  );
  if (matches.length === 0) return null;
  return (
    <ChipRow>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(({id, name}) => (
        <Chip key={id} label={name} onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}
