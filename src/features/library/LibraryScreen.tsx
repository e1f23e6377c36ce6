import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { browse, modeFor, SHELVES, type Scope, type Shelf } from '../../bank/browse';
import { prepareSearch } from '../../bank/search';
import { useAccess, useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import { useStart } from '../../context/useStart';
import { BackSign } from '../../parts/BackSign';
import { useStrings } from '../../strings/strings';
import { afterPaint } from '../../ui/afterPaint';
import { Button } from '../../ui/Button';
import { Options } from '../../ui/Options';
import { Footer, Screen } from '../../ui/Screen';
import { Results } from './Results';
import { ScopePicker } from './ScopePicker';
import { SearchBox } from './SearchBox';

export function LibraryScreen(): ReactElement {
  const access = useAccess();
  const stats = useObserved(useApp().records.stats);
  const start = useStart();
  const t = useStrings();
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<Shelf>('all');
  const [scope, setScope] = useState<Scope>({});
  useEffect(() => afterPaint(() => prepareSearch(access)), [access]);

  const listing = browse(access, stats, query, shelf, scope);
  const mode = modeFor(shelf);
  return (
    <Screen>
      <BackSign title={t.library.title}>
        <SearchBox value={query} onChange={setQuery} />
      </BackSign>
      <Results listing={listing} query={query}>
        <View style={styles.filters}>
          <ScopePicker value={scope} onChange={setScope} />
          <Options
            label={t.library.show}
            variant="tag"
            options={SHELVES.map((value) => ({ value, label: t.library.shelves[value] }))}
            value={shelf}
            onChange={setShelf}
          />
        </View>
      </Results>
      {listing.questions.length > 0 && (
        <Footer>
          <Button
            testID="practise"
            icon={access.allows(mode) ? 'next' : 'lock'}
            label={t.library.practise(listing.questions.length)}
            onPress={() =>
              start.list(
                mode,
                listing.questions.map(({ id }) => id),
              )
            }
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { gap: 10, paddingBottom: 4 } });
