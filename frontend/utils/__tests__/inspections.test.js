import * as fc from 'fast-check';

import { getTemplateSections } from '../../data/inspectionTemplates';
import { getHazardBadge, hazardSchema, toHazardValues } from '../hazards';
import { applyChanges, mergeChanges } from '../inspectionChanges';

const ITEM_IDS = ['a', 'b', 'c'];
const HAZARD = { likelihoodDenominator: 1000, outcomePercentages: [0.1, 1, 10, 88.9], action: 'Fix it.' };

test('merged edits have the same effect as the edits in order', () => {
  const items = ITEM_IDS.map((id) => ({ id, room: 'Hall', item: id, kind: 'condition', photoFileIds: [] }));
  const change = fc.record(
    { id: fc.constantFrom(...ITEM_IDS), rating: fc.integer({ min: 1, max: 5 }), note: fc.string() },
    { requiredKeys: ['id'] },
  );
  const edits = fc.array(fc.record({ items: fc.array(change, { maxLength: 3 }) }), { minLength: 1 });

  fc.assert(
    fc.property(edits, fc.subarray(ITEM_IDS), (changeSets, removedItemIds) => {
      const bodies = [...changeSets, { removedItemIds }];
      expect(applyChanges(items, bodies.reduce(mergeChanges))).toEqual(bodies.reduce(applyChanges, items));
    }),
    { seed: 7, numRuns: 50 },
  );
});

describe('photo edits', () => {
  const ITEM = { id: 'a', room: 'Hall', item: 'Door', kind: 'condition', photoFileIds: ['file-1'] };
  const QUEUED_PHOTO = { upload: { id: 'upload-1' } };
  const buildEdit = (change) => ({ items: [{ id: 'a', ...change }] });
  const getPhotos = (edit) => applyChanges([ITEM], edit)[0].photoFileIds;

  test('an added photo follows the photos that the item has', () => {
    expect(getPhotos(buildEdit({ addedPhotoFileIds: [QUEUED_PHOTO] }))).toEqual(['file-1', QUEUED_PHOTO]);
  });

  test('an uploaded photo that the server already lists is shown once', () => {
    const uploadedPhoto = { upload: { id: 'upload-1', fileId: 'file-1' } };

    expect(getPhotos(buildEdit({ addedPhotoFileIds: [uploadedPhoto] }))).toEqual(['file-1']);
  });

  test('merged edits keep an earlier removal and a later addition', () => {
    const edit = mergeChanges(
      buildEdit({ removedPhotoFileIds: ['file-1'] }),
      buildEdit({ addedPhotoFileIds: [QUEUED_PHOTO], removedPhotoFileIds: [] }),
    );

    expect(getPhotos(edit)).toEqual([QUEUED_PHOTO]);
  });

  test('a photo that is added and then removed leaves the merged edit', () => {
    const edit = mergeChanges(
      buildEdit({ addedPhotoFileIds: [QUEUED_PHOTO] }),
      buildEdit({ removedPhotoFileIds: [QUEUED_PHOTO] }),
    );

    expect(edit.items).toEqual([{ id: 'a', addedPhotoFileIds: [], removedPhotoFileIds: [] }]);
  });
});

test('the HHSRS template has 21 hazards', () => {
  expect(getTemplateSections('hhsrs', {}).flatMap(({ items }) => items)).toHaveLength(21);
});

test('a mid-term template follows the property’s type and bedrooms', () => {
  const rooms = getTemplateSections('midTerm', { type: 'flat', bedrooms: 2 }).map(({ room }) => room);

  expect(rooms.join()).toBe('Hall,Living room,Kitchen,Bedroom 1,Bedroom 2,Bathroom,Alarms,Meter readings');
});

test('a hazard survives a round trip through its form', () => {
  expect(hazardSchema.parse(toHazardValues(HAZARD))).toEqual(HAZARD);
});

test('the likeliest outcome cannot have less than another', () => {
  const percentages = { extreme: 50, severe: 30, serious: 0, moderate: 0 };

  expect(hazardSchema.safeParse({ ...toHazardValues(HAZARD), percentages }).success).toBe(false);
});

test('a new hazard needs a share for each other outcome', () => {
  const values = { ...toHazardValues(null), likelihoodDenominator: 200, action: 'Fix it.' };

  expect(hazardSchema.safeParse(values).error.issues).toHaveLength(3);
});

test('a score that the server has not confirmed is marked provisional', () => {
  expect(getHazardBadge({ hazard: HAZARD }).label).toBe('Provisional 5.89 · Low, category 2');
});
