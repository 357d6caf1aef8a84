const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

/** Return `text` as a canonical UK postcode ("LS6 2AB"); null if it is not a full postcode. */
export function parsePostcode(text) {
  const match = POSTCODE_PATTERN.exec(text.replace(/\s/g, '').toUpperCase());
  return match && `${match[1]} ${match[2]}`;
}

/** "Flat 2, 14 Ash Grove, Leeds, LS6 2AB" */
export function formatAddress({ address1, address2, town, postcode }, separator = ', ') {
  return [address1, address2, town, postcode].filter(Boolean).join(separator);
}

/** "Flat 2, 14 Ash Grove" */
export function formatStreet({ address1, address2 }) {
  return formatAddress({ address1, address2 });
}

/** "Leeds, LS6 2AB" */
export function formatLocality({ town, postcode }) {
  return formatAddress({ town, postcode });
}

/** Return the form values of an `AddressFields` group for the optional `address`. */
export function toAddressValues(address) {
  return {
    address1: address?.address1 ?? '',
    address2: address?.address2 ?? '',
    town: address?.town ?? '',
    postcode: address?.postcode ?? '',
  };
}
