import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@app/components/Chip';
import { TextField } from '@app/components/form/TextField';
import { Group } from '@app/components/Group';
import { generateNumber } from '@app/domain/items/generatedNumbers';
import { useAppStore } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';

import { SuggestionChips } from '../components/SuggestionChips';
import { listCategories, suggestCategories } from './categories';
import { IdentifierError } from './IdentifierError';
import { PhotoField } from './PhotoField';
import { CODE_INPUT_PROPS, useItemFormContext } from './useItemFormContext';
import type { PhotoDraft } from './usePhotoDraft';

function ProductNoField() {
  const { control, setText, getNextKeyProps } = useItemFormContext();
  const isEmpty = useWatch({ control, name: 'productNo' }) === '';
  return (
    <TextField
      control={control}
      name="productNo"
      label="Product no."
      placeholder="Required"
      renderError={message => <IdentifierError name="productNo" message={message} />}
      accessory={
        isEmpty && (
          <Chip
            label="Generate"
            aria-label="Generate product no."
            variant="soft"
            onPress={() => setText('productNo', generateNumber())}
          />
        )
      }
      {...CODE_INPUT_PROPS}
      {...getNextKeyProps('category')}
    />
  );
}

function CategoryField() {
  const store = useAppStore();
  const { control, setText, getNextKeyProps } = useItemFormContext();
  const [categories] = useState(() => listCategories(selectItems(store.getState())));
  const category = useWatch({ control, name: 'category' });
  const suggestions = suggestCategories(categories, category);
  return (
    <TextField
      control={control}
      name="category"
      label="Category"
      placeholder="Choose one, or type it"
      footer={
        suggestions.length > 0 && (
          <SuggestionChips
            isSingleLine
            suggestions={suggestions}
            selected={category}
            onSelect={text => setText('category', text)}
          />
        )
      }
      {...getNextKeyProps('barcodeId')}
    />
  );
}

interface IdentitySectionProps {
  photo: PhotoDraft;
  shouldFocusName?: boolean;
}

export function IdentitySection({ photo, shouldFocusName }: IdentitySectionProps) {
  const { control, getNextKeyProps } = useItemFormContext();
  return (
    <Group>
      <PhotoField photo={photo} />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Required"
        autoComplete="off"
        autoFocus={shouldFocusName}
        {...getNextKeyProps('productCode')}
      />
      <TextField
        control={control}
        name="productCode"
        label="Product code"
        placeholder="Required"
        renderError={message => <IdentifierError name="productCode" message={message} />}
        {...CODE_INPUT_PROPS}
        {...getNextKeyProps('productNo')}
      />
      <ProductNoField />
      <CategoryField />
    </Group>
  );
}
