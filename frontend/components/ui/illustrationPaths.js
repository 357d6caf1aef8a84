// Line drawings in a 160 x 120 box with the ground at y = 104.
// `outline` is a filled slate silhouette, `detail` slate lines and `accent` the tinted emerald part.
export const ILLUSTRATION_PATHS = {
  home: {
    outline: 'M44 104V50l36-28 36 28v54z',
    detail:
      'M37 55l43-33 43 33M100 37V24h9v20M51 66h11v15H51zM98 66h11v15H98zM51 73h11M98 73h11M24 104V92M24 92a8 10 0 1 1 .1 0M128 104a8 8 0 0 1 16 0',
    accent: 'M69 104V72a11 11 0 0 1 22 0v32zM69 72h22M80 72V61M80 72l-8-8M80 72l8-8M86 88v3',
  },
  documents: {
    outline: 'M52 104V26a6 6 0 0 1 6-6h34l18 18v66z',
    detail: 'M92 20v18h18M63 50h26M63 61h36M63 72h22M52 32H45a5 5 0 0 0-5 5v67',
    accent: 'M108 70a15 15 0 1 0 .1 0zM101 85l5 5 9-10',
  },
  messages: {
    outline:
      'M40 24h52a10 10 0 0 1 10 10v22a10 10 0 0 1-10 10H56L42 78V66h-2a10 10 0 0 1-10-10V34a10 10 0 0 1 10-10z',
    detail: 'M44 39h42M44 51h26',
    accent:
      'M88 56h34a9 9 0 0 1 9 9v14a9 9 0 0 1-9 9h-1v10l-12-10H88a9 9 0 0 1-9-9V65a9 9 0 0 1 9-9zM94 72h2M104 72h2M114 72h2',
  },
  repairs: {
    outline: 'M32 104V66a6 6 0 0 1 6-6h62a6 6 0 0 1 6 6v38z',
    detail: 'M56 60v-8a5 5 0 0 1 5-5h16a5 5 0 0 1 5 5v8M32 78h31M75 78h31M63 73h12v11H63z',
    accent: 'M116 26a15 15 0 0 0 0 27v45a6 6 0 0 0 12 0V53a15 15 0 0 0 0-27v13l-6 4-6-4z',
  },
  orders: {
    outline: 'M26 94V50a6 6 0 0 1 6-6h70l18 22 10 3a6 6 0 0 1 4 6v19z',
    detail: 'M94 44v50M94 68h27M40 36h48M48 36v8M80 36v8M12 62h8M8 74h12',
    accent: 'M50 84a10 10 0 1 0 .1 0zM110 84a10 10 0 1 0 .1 0zM52 65l6 6 12-13-12 13z',
  },
  people: {
    outline: 'M62 30a15 15 0 1 0 .1 0zM32 104v-8a28 28 0 0 1 28-28h4a28 28 0 0 1 28 28v8z',
    detail: 'M54 70l8 11 8-11',
    accent: 'M106 46a12 12 0 1 0 .1 0zM83 104v-4a22 22 0 0 1 22-22h2a22 22 0 0 1 22 22v4z',
  },
  checklist: {
    outline: 'M48 104V32a6 6 0 0 1 6-6h52a6 6 0 0 1 6 6v72z',
    detail: 'M78 51h22M78 69h22M78 87h14M60 83h8v8h-8z',
    accent: 'M68 19h24v14H68zM59 51l4 4 7-8-7 8zM59 69l4 4 7-8-7 8z',
  },
  notifications: {
    outline: 'M46 86c7-7 9-14 9-30a25 25 0 0 1 50 0c0 16 2 23 9 30z',
    detail: 'M80 31v-7M36 52a40 40 0 0 1 10-22M124 52a40 40 0 0 0-10-22',
    accent: 'M70 86a10 10 0 0 0 20 0z',
  },
  search: {
    outline: 'M36 104V56l30-24 30 24v48z',
    detail: 'M30 61l36-29 36 29M50 104V80h16v24',
    accent: 'M102 44a21 21 0 1 0 .1 0zM117 80l16 17',
  },
  done: {
    outline: 'M80 18l34 12v26c0 22-14 37-34 45-20-8-34-23-34-45V30z',
    detail: 'M28 44v8M24 48h8M132 66v8M128 70h8',
    accent: 'M80 39a18 18 0 1 0 .1 0zM72 57l6 6 11-12-11 12z',
  },
  offline: {
    outline: 'M52 82a19 19 0 0 1-2-38 28 28 0 0 1 54-3 21 21 0 0 1 4 41z',
    detail: 'M30 94h14M116 94h14',
    accent: 'M80 66a15 15 0 1 0 .1 0zM74 75l12 12M86 75 74 87',
  },
  error: {
    outline: 'M40 104V56l40-32 40 32v48z',
    detail: 'M33 61l47-37 47 37',
    accent: 'M80 54a18 18 0 1 0 .1 0zM80 63v11M80 81v.5',
  },
  locked: {
    outline: 'M50 104V62a7 7 0 0 1 7-7h46a7 7 0 0 1 7 7v42z',
    detail: 'M62 55V42a18 18 0 0 1 36 0v13',
    accent: 'M76 81a8 8 0 1 1 8 0l2 11H74z',
  },
};
