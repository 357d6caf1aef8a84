import { LineDrawing } from '../ui';

const PATHS_BY_TYPE = {
  house: {
    outline: 'M46 104V46l12-20h44l12 20v58z',
    detail:
      'M41 46h78M92 26V16h8v10M56 54h14v14H56zM90 54h14v14H90zM56 79h22v16H56zM67 79v16M56 61h14M90 61h14M26 104V92M26 92a8 10 0 1 1 .1 0M124 104a8 8 0 0 1 16 0',
    accent: 'M88 104V83a9 9 0 0 1 18 0v21zM88 83h18M97 83v-9M102 93v2',
  },
  flat: {
    outline: 'M52 104V18h56v86zM108 104V52h24v52zM52 104V68H30v36z',
    detail:
      'M48 18h64M61 28h12v11H61zM61 48h12v11H61zM87 48h12v11H87zM116 62h8M116 74h8M116 86h8M38 79h6M38 91h6',
    accent: 'M87 28h12v11H87zM71 104V81a9 9 0 0 1 18 0v23zM71 81h18M80 81v-9',
  },
  bungalow: {
    outline: 'M28 104V64l20-24h64l20 24v40z',
    detail: 'M22 64h116M98 40V30h9v10M38 74h22v16H38zM49 74v16M100 74h22v16h-22zM111 74v16',
    accent: 'M71 104V81a9 9 0 0 1 18 0v23zM71 81h18M80 81v-9M85 92v2',
  },
  maisonette: {
    outline: 'M40 104V42l40-22 40 22v62z',
    detail:
      'M34 45l46-25 46 25M40 68h80M52 47h14v13H52zM94 47h14v13H94zM48 78h14v14H48zM97 104V84a8 8 0 0 1 16 0v20M97 84h16',
    accent: 'M72 104V84a8 8 0 0 1 16 0v20zM72 84h16M80 84v-8',
  },
  studio: {
    outline: 'M36 104V32h88v72z',
    detail:
      'M31 32h98M46 104V78M46 96h48v8M46 86h42a6 6 0 0 1 6 6v4M51 86v-5h14v5M110 104V74M103 74l3-11h8l3 11z',
    accent: 'M58 70V55a14 14 0 0 1 28 0v15zM58 55h28M72 70V41',
  },
};

export default function PropertyIllustration({ type, width, tone }) {
  return <LineDrawing paths={PATHS_BY_TYPE[type ?? 'house']} width={width} tone={tone} />;
}
