import {Button} from '@skyperch/app/components/content/Button';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {StatusView} from '@skyperch/app/components/content/StatusView';
import {Box, Column, Icon, Row} from '@skyperch/app/components/core';
import {BaseInput} from '@skyperch/app/components/form/BaseInput';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {READABLE_WIDTH, TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import type {ReactNode} from 'react';
import {type TextStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const INPUT_STYLE: TextStyle = {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET};

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onSearch: (query: string) => void;
}

interface PickerPageProps extends SearchFieldProps {
  isEmpty: boolean;
  /** What to try when nothing matches. */
  hint: string;
  children: ReactNode;
}

function SearchField({label, placeholder, query, onSearch, onClear}: SearchFieldProps & {onClear: () => void}): ReactNode {
  const focus = useDisclosure();
  return (
    <Row gap={8} pl={12} radius="button" bg="page" borderWidth={1} borderColor={focus.isOpen ? 'accent' : 'border'}>
      <Icon name="search-outline" size={20} color="text.faint" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={query}
        onChangeText={onSearch}
        onFocus={focus.open}
        onBlur={focus.close}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={60}
        style={INPUT_STYLE}
      />
      {query !== '' && <IconButton icon="close-circle" size={20} color="text.faint" label="Clear search" radius="button" onPress={onClear} />}
    </Row>
  );
}

/** A list under a search field that stays in view. */
export function PickerPage({isEmpty, hint, children, ...search}: PickerPageProps): ReactNode {
  const {left, right} = useSafeAreaInsets();
  const clear = (): void => search.onSearch('');
  return (
    <Column flex={1}>
      <Box pl={left} pr={right} bg="surface" borderBottomWidth={1} borderColor="rule">
        <Box width="100%" maxWidth={READABLE_WIDTH} alignSelf="center" px={16} pb={12}>
          <SearchField {...search} onClear={clear} />
        </Box>
      </Box>
      {/* The key starts the results at their top, wherever the full list was scrolled to. */}
      <ScrollingPage key={search.query === '' ? 'all' : 'results'} pb={24}>
        {isEmpty ? (
          <StatusView inline art="search" headline="Nothing found" message={hint}>
            <Button label="Show all" onPress={clear} />
          </StatusView>
        ) : (
          children
        )}
      </ScrollingPage>
    </Column>
  );
}
