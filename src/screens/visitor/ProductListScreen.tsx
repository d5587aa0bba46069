import { type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '../../components/controls/Chip';
import { SearchBar } from '../../components/controls/SearchBar';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { OnboardingBanner } from '../../components/onboarding/OnboardingBanner';
import { ProductCard } from '../../components/product/ProductCard';
import { useSearch } from '../../hooks/data/useSearch';
import { useProductCategories, useProductList } from '../../hooks/product/useProducts';

export function ProductListScreen(): ReactNode {
  const search = useSearch();
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const query = useProductList({ search: search.term, category: selectedCategory });
  const categories = useProductCategories();

  const clearFilters = (): void => {
    search.clearText();
    setSelectedCategory(undefined);
  };

  const categoryChips = (
    <ChipRow>
      <Chip
        label="All"
        isSelected={!selectedCategory}
        onPress={() => setSelectedCategory(undefined)}
      />
      {categories.map(({ category }) => (
        <Chip
          key={category}
          label={category}
          isSelected={category === selectedCategory}
          onPress={() => setSelectedCategory(category)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen
      header={
        <ListHeader title="Products">
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder="Model or category"
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        header={
          <>
            <OnboardingBanner />
            {categories.length > 0 && categoryChips}
          </>
        }
        renderItem={(product) => <ProductCard product={product} />}
        onClearFilters={search.term || selectedCategory ? clearFilters : undefined}
        empty={{
          icon: 'grid-outline',
          title: 'No products yet',
          message: 'Compressors and dryers appear here once they are added to the catalogue.',
          action: { label: 'Check again', onPress: query.refetch },
        }}
      />
    </Screen>
  );
}
