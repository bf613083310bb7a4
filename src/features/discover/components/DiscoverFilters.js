import { Chip } from '../../../components/Chip';
import { HorizontalScrollView } from '../../../components/HorizontalScrollView';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { LISTED_SPORTS } from '../../../theme/sportStyles';

const MAX_QUERY_LENGTH = 100;

/** An empty `sport` stands for all sports. */
export function DiscoverFilters({ searchText, sport, onChangeSearchText, onChangeSport }) {
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear search"
      onPress={() => onChangeSearchText('')}
    />
  );
  return (
    <>
      <TextField
        isLabelHidden
        label="Search a sport or a place"
        placeholder="Search a sport or a place"
        icon="magnify"
        accessory={searchText ? clearButton : null}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      <HorizontalScrollView role="radiogroup" aria-label="Sport">
        <Chip label="All" isSelected={!sport} onPress={() => onChangeSport('')} />
        {LISTED_SPORTS.map(({ name, icon }) => (
          <Chip
            key={name}
            label={name}
            icon={icon}
            isSelected={name === sport}
            onPress={() => onChangeSport(name)}
          />
        ))}
      </HorizontalScrollView>
    </>
  );
}
