import { useWatch } from 'react-hook-form';

import { lookUpPostcode } from '../../utils/postcodeLookup';
import { NATION_LABELS } from '../../utils/properties';
import { ChipsField, TextField } from '../forms';
import { Callout } from '../ui';

const NATION_OPTIONS = Object.entries(NATION_LABELS).map(([value, label]) => ({ value, label }));

function getPostcodeHint(lookup) {
  if (!lookup) return 'We’ll fill in the town and nation from this.';
  if (lookup.towns.length === 0) return 'We don’t have this postcode on our list. Type the rest by hand.';
  return `${lookup.district} is in ${lookup.towns.join(' or ')}.`;
}

export default function PropertyAddressFields({ form: { control, getValues, setValue, clearErrors } }) {
  const lookup = lookUpPostcode(useWatch({ control, name: 'postcode' }));
  const townOptions = (lookup?.towns ?? []).map((town) => ({ value: town, label: town }));

  function suggestValue(name, value) {
    setValue(name, value, { shouldDirty: true });
    if (value) clearErrors(name);
  }

  function applyLookup(postcode) {
    const nextLookup = lookUpPostcode(postcode);
    if (nextLookup?.district === lookup?.district) return;
    suggestValue('nation', nextLookup?.nation ?? null);
    const town = getValues('town');
    const isTownTyped = town !== '' && !lookup?.towns.includes(town);
    if (!isTownTyped) suggestValue('town', nextLookup?.towns[0] ?? '');
  }

  return (
    <>
      <TextField
        control={control}
        name="postcode"
        label="Postcode"
        kind="postcode"
        autoComplete="off"
        hint={getPostcodeHint(lookup)}
        onChangeText={applyLookup}
      />
      <TextField
        control={control}
        name="address1"
        label="Address line 1"
        kind="words"
        placeholder="Number and street"
      />
      <TextField control={control} name="address2" label="Address line 2" kind="words" isOptional />
      <TextField control={control} name="town" label="Town or city" kind="words" isLast />
      {townOptions.length > 1 && (
        <ChipsField control={control} name="town" label="Towns in this postcode" options={townOptions} />
      )}
      {lookup?.isBorder && (
        <Callout
          tone="warning"
          title="This postcode crosses a border"
          message="Letting law differs on each side, so choose where the home is. Its council tax bill will tell you."
        />
      )}
      <ChipsField
        control={control}
        name="nation"
        label="Nation"
        hint="This decides which deposit and rent rules apply."
        options={NATION_OPTIONS}
      />
    </>
  );
}
