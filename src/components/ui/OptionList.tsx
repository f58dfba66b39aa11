import { type ReactElement, useState } from 'react';
import { includesSearchText } from '../../utils/text';
import { ChoiceRow } from './ChoiceRow';
import { Column } from './Layout';
import { ListGroup } from './ListGroup';
import { MIN_SEARCHABLE_ITEM_COUNT, SearchField } from './SearchField';
import { Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  role: 'checkbox' | 'radio';
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
}

const MAX_VISIBLE_OPTION_COUNT = 40;

/** The choices inside a sheet. A long list gets a search field and shows the first matches. */
export function OptionList<Value extends string | number | null>({
  role,
  options,
  selectedValues,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option =>
    includesSearchText(`${option.label} ${option.description ?? ''}`, searchText),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;
  return (
    <Column>
      {options.length >= MIN_SEARCHABLE_ITEM_COUNT && (
        <SearchField label="Search" value={searchText} onChange={setSearchText} />
      )}
      <ListGroup>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
          <ChoiceRow
            key={String(option.value)}
            role={role}
            title={option.label}
            subtitle={option.description}
            checked={selectedValues.includes(option.value)}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ListGroup>
      {matches.length === 0 && (
        <Typography color="textMuted" align="center">
          {searchText ? 'Nothing matches your search.' : 'There is nothing to choose yet.'}
        </Typography>
      )}
      {hiddenCount > 0 && (
        <Typography color="textMuted" align="center">
          Search to find {hiddenCount} more.
        </Typography>
      )}
    </Column>
  );
}
