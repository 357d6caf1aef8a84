// A section is `{room, items}`. An item is a name, or `{item, kind}` for anything but a rated condition.

const buildItemsOfKind = (kind, names) => names.map((item) => ({ item, kind }));

const SURFACES = ['Walls and ceiling', 'Floor', 'Windows and doors', 'Lights and sockets'];
const LIVING_ITEMS = [...SURFACES, 'Heating', 'Furniture'];
const ITEMS_BY_ROOM_PATTERN = [
  [/kitchen|utility/i, [...SURFACES, 'Units and worktops', 'Sink and taps', 'Appliances', 'Extractor fan']],
  [
    /bath|shower|suite|toilet|\bwc\b/i,
    [...SURFACES, 'Bath or shower', 'Basin and toilet', 'Sealant and tiles', 'Extractor fan'],
  ],
  [/hall|landing|stairs|porch/i, [...SURFACES, 'Locks and handrails']],
  [/outside|garden|yard/i, ['Roof and gutters', 'Walls and windows', 'Garden and fences', 'Paths and bins']],
];

/** Return the usual items of a room called `room`. */
export function getRoomItems(room) {
  return ITEMS_BY_ROOM_PATTERN.find(([pattern]) => pattern.test(room))?.[1] ?? LIVING_ITEMS;
}

const HMO_MANAGEMENT_SECTIONS = [
  { room: 'Manager’s details', items: ['Name, address and phone displayed'] },
  {
    room: 'Fire safety',
    items: [
      'Escape routes clear',
      'Fire doors',
      'Fire equipment and notices',
      ...buildItemsOfKind('alarm', ['Fire alarms', 'Carbon monoxide alarms']),
    ],
  },
  { room: 'Water and drainage', items: ['Water supply', 'Drains and waste pipes'] },
  { room: 'Gas and electricity', items: ['Gas appliances and supply', 'Electrical installation and supply'] },
  { room: 'Common parts and outside areas', items: ['Shared areas and lighting', 'Yards and boundaries'] },
  { room: 'Rooms and furniture', items: ['Rooms in good repair', 'Furniture and fittings'] },
  { room: 'Waste', items: ['Enough bins', 'Collection arrangements'] },
];

const HAZARD_SECTIONS = Object.entries({
  'Physiological needs': [
    'Damp and mould',
    'Excess cold',
    'Excess heat',
    'Asbestos and manufactured fibres',
    'Indoor air pollutants',
    'Lead',
    'Radiation',
  ],
  'Psychological needs': ['Crowding and space', 'Intruders', 'Lighting', 'Noise'],
  'Protection against infection': ['Domestic hygiene', 'Water supply'],
  'Protection against accidents': [
    'Falls on the level',
    'Falls on stairs',
    'Falls between levels',
    'Electrical hazards',
    'Fire and explosions',
    'Flames and hot surfaces',
    'Collisions, entrapment and ergonomics',
    'Structural collapse',
  ],
}).map(([room, names]) => ({ room, items: buildItemsOfKind('hazard', names) }));

function listBedrooms({ type, bedrooms }) {
  if (type === 'studio') return ['Studio room'];
  return Array.from({ length: bedrooms ?? 0 }, (_, index) => `Bedroom ${index + 1}`);
}

function listRoomSections(property) {
  const { type } = property;
  const rooms = [
    'Hall',
    type !== 'studio' && 'Living room',
    'Kitchen',
    ['house', 'maisonette'].includes(type) && 'Stairs and landing',
    ...listBedrooms(property),
    'Bathroom',
    ['house', 'bungalow'].includes(type) && 'Outside',
  ];
  return rooms.filter(Boolean).map((room) => ({ room, items: getRoomItems(room) }));
}

/** Return the sections of a first inspection of `type` at `property`. */
export function getTemplateSections(type, property) {
  if (type === 'hhsrs') return HAZARD_SECTIONS;
  if (type === 'hmo') {
    const items = [
      ...buildItemsOfKind('occupancy', ['People living here']),
      ...buildItemsOfKind('bedroomSize', listBedrooms(property)),
    ];
    return [
      { room: 'Occupiers and sizes', items },
      ...HMO_MANAGEMENT_SECTIONS,
      ...listRoomSections(property),
    ];
  }
  return [
    ...listRoomSections(property),
    { room: 'Alarms', items: buildItemsOfKind('alarm', ['Smoke alarms', 'Carbon monoxide alarms']) },
    { room: 'Meter readings', items: buildItemsOfKind('meter', ['Electricity', 'Gas', 'Water']) },
  ];
}
