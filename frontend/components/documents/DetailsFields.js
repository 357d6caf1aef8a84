import { DOCUMENT_CATEGORIES } from '../../data/documentCategories';
import { MAX_TITLE_LENGTH } from '../../utils/documents';
import { SelectField, TextField } from '../forms';

const CATEGORY_OPTIONS = Object.entries(DOCUMENT_CATEGORIES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

export default function DetailsFields({ control }) {
  return (
    <>
      <TextField control={control} name="title" label="Name" maxLength={MAX_TITLE_LENGTH} />
      <SelectField
        control={control}
        name="category"
        label="Category"
        placeholder="Choose a category"
        options={CATEGORY_OPTIONS}
      />
    </>
  );
}
