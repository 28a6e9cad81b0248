import {Segments} from '@skyperch/app/components/content/Choices';
import {ColorTableChoices} from '@skyperch/app/components/pickers/ColorTableChoices';
import {PickerPage} from '@skyperch/app/components/pickers/PickerPage';
import {PickerSection} from '@skyperch/app/components/pickers/PickerSection';
import {ProductRow} from '@skyperch/app/components/pickers/ProductRow';
import {searchProducts} from '@skyperch/app/components/pickers/searchProducts';
import {PRODUCT_GROUP_TITLES} from '@skyperch/app/content/products';
import {useThumbnails} from '@skyperch/app/hooks/useThumbnails';
import {findProduct} from '@skyperch/domain/products/catalog';
import {effectiveColorTable} from '@skyperch/domain/products/product';
import type {Satellite} from '@skyperch/domain/satellites';
import type {Pane} from '@skyperch/domain/viewerState';
import {useState, type ReactNode} from 'react';

const KINDS = [
  {value: 'all', label: 'All'},
  {value: 'channels', label: 'Channels'},
  {value: 'composites', label: 'Composites'},
] as const;

interface ProductPickerProps {
  satellite: Satellite;
  pane: Pane;
  onChooseProduct: (productId: string) => void;
  onChooseColorTable: (colorTable: string) => void;
}

export function ProductPicker({satellite, pane, onChooseProduct, onChooseColorTable}: ProductPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>('all');
  const thumbnailOf = useThumbnails(satellite);

  const current = findProduct(pane.productId);
  const isSearching = query.trim() !== '';
  const products = searchProducts(query).filter(({channel}) => isSearching || kind === 'all' || kind === (channel ? 'channels' : 'composites'));
  const groups = [...new Set(products.map(product => product.group))];
  return (
    <PickerPage
      label="Search products"
      placeholder="Search: fog, fire, 13…"
      hint="Try a use, such as fog or smoke, or a channel number."
      query={query}
      onSearch={setQuery}
      isEmpty={products.length === 0}>
      {!isSearching && current?.colorTables && (
        <PickerSection title={`Colors for ${current.name}`}>
          <ColorTableChoices tables={current.colorTables} chosen={effectiveColorTable(current, pane.colorTable)} onChoose={onChooseColorTable} />
        </PickerSection>
      )}
      {!isSearching && <Segments label="Kind of product" choices={KINDS} value={kind} onChange={setKind} mx={16} mt={20} />}
      {groups.map(group => (
        <PickerSection key={group} title={PRODUCT_GROUP_TITLES[group]}>
          {products
            .filter(product => product.group === group)
            .map(product => (
              <ProductRow key={product.id} product={product} thumbnailUrl={thumbnailOf(product.id)} isCurrent={product === current} onChoose={onChooseProduct} />
            ))}
        </PickerSection>
      ))}
    </PickerPage>
  );
}
