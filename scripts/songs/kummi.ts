import type { Tune } from './notation';

const PALLAVI = [
  'S , G ^R , G | ~M , , /P , P | ^D , P M , P | ^M G R ~G , -',
  'G , M P , P | ^D P M /P , M | ~G , M ^G , R | S , , , , -',
];
const PALLAVI_ADORNED = [
  "S , G ^R G M | /P , P ^D , P | /S' , ND P , M | PM G R ~G , -",
  'G G M P , DP | M P DP ^M G R | G M PM ^G , R | S , , , , -',
];
const CLAPS = 'C - - C - -';
const QUICK_CLAPS = 'C - c C - -';

/** Model-written. Anandabhairavi, which climbs by S G R G M P D P S', on flute. */
export const kummi: Tune = {
  raga: { S: 0, R: 2, G: 3, M: 5, P: 7, D: 9, N: 10 },
  sa: 69,
  program: 73,
  volumes: { lead: 110, drone: 55, drums: 90 },
  pulsesPerBar: 6,
  sections: [
    {
      name: 'opening',
      pulseMs: 220,
      level: 0.72,
      drums: ['I - - - - -'],
      lines: ['S , , /G , R | ~G , , /M , , | /P , M ^G , R | S , , , , -'],
    },
    {
      name: 'pallavi',
      pulseMs: 200,
      level: 0.86,
      drums: ['D - k N - k', CLAPS],
      fill: 'D - k N kk n',
      lines: [...PALLAVI, ...PALLAVI_ADORNED],
    },
    {
      name: 'anupallavi',
      pulseMs: 200,
      level: 0.97,
      drums: ['D - n D k n', QUICK_CLAPS],
      fill: 'N kk n D kk d',
      lines: [
        "P , P ^D , P | /S' , , S' , S' | S' , G' ^R' , S' | ~N , , /S' , -",
        "S' , /G' ^G' R' S' | ~N , S' ^N D P | M , P ^N D P | M G M /P , -",
        "P D P /S' , S' | G' R' G' /M' , , | ^G' , R' S' , N | S' , ND P , -",
        "P , /S' ^N D P | M P D ^P , M | G M P ^M G R | ~G , R S , -",
      ],
    },
    {
      name: 'charanam',
      pulseMs: 205,
      level: 0.74,
      drums: ['d - - k - k', 'c - - - - -'],
      lines: [
        'S , S ~N. , , | S , /G G , M | /P , M ^G , R | ~G , , , , -',
        'G R G ~M , , | G M /P ^D , P | M P M ^G R G | /M , , , , -',
        'M , M ^M G M | P , , ^M G R | S , N. S /G R | S , , , , -',
      ],
    },
    {
      name: 'charanam, rising',
      pulseMs: 195,
      level: 0.88,
      drums: ['D k k N - k', CLAPS],
      fill: 'D kk N kk N nn',
      lines: [
        "G M P G M P | ^D , P /S' , - | S' N D P , D | ^P M G ~M , -",
        "P P /S' S' G' R' | S' N D /P , - | M P DP M G R | S G RG M , -",
      ],
    },
    {
      name: 'pallavi, quicker',
      pulseMs: 180,
      level: 1,
      drums: ['D k n D kk n', QUICK_CLAPS, 'J - - j - -'],
      fill: 'D nn n D nn n',
      lines: [
        ...PALLAVI_ADORNED,
        "S' , S' ^N D P | M P DP /S' , - | G' R' S' ^N D P | M G M /P , -",
      ],
    },
    {
      name: 'threefold close',
      pulseMs: 195,
      level: 1,
      drums: ['N k n D - -', 'c - - C - -'],
      lines: ["P D P /S' , - | S' N D P , - | ^M G R ~G , R"],
    },
    {
      name: 'last note',
      pulseMs: 480,
      level: 0.92,
      drums: ['D - - - - -', 'I - - - - -'],
      lines: ['S , , , , -'],
    },
  ],
};
