import {ListRow} from '@skyperch/app/components/content/ListRow';
import type {IconName} from '@skyperch/app/components/core';
import {matchesSearch} from '@skyperch/app/components/pickers/matchesSearch';
import {PickerPage} from '@skyperch/app/components/pickers/PickerPage';
import {PickerSection} from '@skyperch/app/components/pickers/PickerSection';
import {RegionRow} from '@skyperch/app/components/pickers/RegionRow';
import {RowIcon} from '@skyperch/app/components/pickers/RowIcon';
import {ViewFolder} from '@skyperch/app/components/pickers/ViewFolder';
import {ViewRow, type ViewChoosing} from '@skyperch/app/components/pickers/ViewRow';
import {describeView, stateName, VIEW_ALIASES, VIEW_GROUP_TITLES} from '@skyperch/app/content/views';
import {useSectorCenters} from '@skyperch/app/hooks/useSectorCenters';
import type {CustomRegion} from '@skyperch/domain/sync/records';
import {VIEWS} from '@skyperch/domain/views/catalog';
import type {View, ViewGroup} from '@skyperch/domain/views/view';
import {useState, type ReactNode} from 'react';

const GROUP_ICONS = {
  wide: 'earth-outline',
  meso: 'stopwatch-outline',
  hemisphere: 'globe-outline',
  ocean: 'boat-outline',
  region: 'map-outline',
  subregion: 'scan-outline',
  state: 'flag-outline',
  metro: 'business-outline',
} satisfies Partial<Record<ViewGroup, IconName>>;
type ListedGroup = keyof typeof GROUP_ICONS;

const OPEN_GROUPS: ListedGroup[] = ['wide', 'meso'];
const FOLDED_GROUPS: ListedGroup[] = ['hemisphere', 'ocean', 'region', 'subregion', 'state', 'metro'];
// A search for a state also finds its cities and regions, and the state itself should lead.
const SEARCHED_GROUPS: ListedGroup[] = ['wide', 'meso', 'state', 'ocean', 'metro', 'subregion', 'region', 'hemisphere'];

/** A longer list would delay the screen and push "Draw a custom region" out of reach. */
const MAX_UNFOLDED_REGIONS = 12;

function searchViews(query: string): View[] {
  return VIEWS.filter(({id, name, states = []}) => matchesSearch(query, [id, name, VIEW_ALIASES[id], ...states, ...states.map(stateName)]));
}

interface ViewPickerProps extends ViewChoosing {
  regions: CustomRegion[];
  /** Without an id, for a new region. */
  onEditRegion: (regionId?: string) => void;
}

export function ViewPicker({regions, onEditRegion, ...choosing}: ViewPickerProps): ReactNode {
  const {satellite, tier, view: currentView} = choosing.showing;
  const [query, setQuery] = useState('');
  const centers = useSectorCenters(satellite);

  const isSearching = query.trim() !== '';
  const foundViews = searchViews(query);
  const foundRegions = regions.filter(region => matchesSearch(query, [region.name, 'custom']));
  const regionRows = foundRegions.map(region => <RegionRow key={region.id} region={region} onEdit={onEditRegion} {...choosing} />);
  const foldsRegions = !isSearching && regions.length > MAX_UNFOLDED_REGIONS;
  const addRegion = (): void => onEditRegion();

  const rowsOf = (group: ListedGroup, look: {leading: ReactNode} | {pl: number}): ReactNode[] =>
    foundViews.filter(view => view.group === group).map(view => <ViewRow key={view.id} view={view} detail={describeView(view, satellite, centers)} {...look} {...choosing} />);

  function sectionOf(group: ListedGroup): ReactNode {
    const rows = rowsOf(group, {leading: <RowIcon name={GROUP_ICONS[group]} />});
    return (
      rows.length > 0 && (
        <PickerSection key={group} title={VIEW_GROUP_TITLES[group]}>
          {rows}
        </PickerSection>
      )
    );
  }

  const folderOf = (group: ListedGroup): ReactNode => (
    <ViewFolder key={group} title={VIEW_GROUP_TITLES[group]} leading={<RowIcon name={GROUP_ICONS[group]} />} isLocked={tier !== 'pro'} startsOpen={group === currentView.group}>
      {rowsOf(group, {pl: 64})}
    </ViewFolder>
  );

  return (
    <PickerPage
      label="Search views"
      placeholder="Search: state, city, ocean…"
      hint="Try a state or a large city nearby, or draw a region of your own."
      query={query}
      onSearch={setQuery}
      isEmpty={foundViews.length + foundRegions.length === 0}>
      {(isSearching ? SEARCHED_GROUPS : OPEN_GROUPS).map(sectionOf)}
      {!isSearching && <PickerSection title="Closer, at full resolution">{FOLDED_GROUPS.map(folderOf)}</PickerSection>}
      {(!isSearching || foundRegions.length > 0) && (
        <PickerSection title={VIEW_GROUP_TITLES.custom}>
          {foldsRegions ? (
            <ViewFolder title="Saved regions" leading={<RowIcon name="crop-outline" />} isLocked={tier !== 'pro'} startsOpen={false}>
              {regionRows}
            </ViewFolder>
          ) : (
            regionRows
          )}
          {!isSearching && <ListRow title="Draw a custom region" titleColor="accent" leading={<RowIcon name="add" />} onPress={addRegion} />}
        </PickerSection>
      )}
    </PickerPage>
  );
}
