import { Heading } from '../../ui';
import CategoryField from './CategoryField';

export default function CategoryStep({ control, homeField }) {
  return (
    <>
      {homeField}
      <Heading title="What’s the problem with?" />
      <CategoryField control={control} />
    </>
  );
}
