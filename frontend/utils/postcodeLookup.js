import postcodeNations from '../data/postcodeNations.json';
import postTowns from '../data/postTowns.json';
import { parsePostcode } from './addresses';

// postTowns.json maps an area to "TOWN DISTRICTS; ...", where DISTRICTS is like "1-20,25".
// postcodeNations.json lists areas and outward codes by region; the first match wins.

const OUTWARD_CODE_PATTERN = /^([A-Z]{1,2})(\d{1,2})[A-Z]? /;

function includesDistrict(ranges, district) {
  return ranges.split(',').some((range) => {
    const [first, last = first] = range.split('-').map(Number);
    return first <= district && district <= last;
  });
}

function findTowns(area, district) {
  return (postTowns[area]?.split('; ') ?? []).flatMap((entry) => {
    const separatorIndex = entry.lastIndexOf(' ');
    return includesDistrict(entry.slice(separatorIndex + 1), district)
      ? [entry.slice(0, separatorIndex)]
      : [];
  });
}

function findRegion(area, outwardCode) {
  const isMatch = (code) => code === area || code === outwardCode;
  const region = Object.keys(postcodeNations).find((name) => postcodeNations[name].split(' ').some(isMatch));
  return region ?? 'england';
}

/**
 * Looks up `text`, a full postcode or an outward code followed by a space; returns null for anything
 * else. `nation` is null in a border district and outside the UK.
 */
export function lookUpPostcode(text) {
  const match = OUTWARD_CODE_PATTERN.exec(parsePostcode(text) ?? text.trimStart().toUpperCase());
  if (!match) return null;
  const [, area, district] = match;
  const region = findRegion(area, area + district);
  const isBorder = region === 'border';

  return {
    district: area + district,
    towns: findTowns(area, Number(district)),
    nation: isBorder || region === 'outsideUk' ? null : region,
    isBorder,
  };
}
