import type { Tune } from './notation';

const PALLAVI = [
  "G , G P , P ^D P | G , P /D , , D - | S' , D P , D P G | ^R , G /P , , , -",
  'G , G P , P ^D P | D , P G , P G R | S , R ^G , R S D. | S , S S , , , -',
];
const BELLS = 'J - j - J - j j';

/** Model-written. Mohanam on fiddle, stepping 3 + 3 + 2 and quickening like the dance. */
export const kavadi: Tune = {
  raga: { S: 0, R: 2, G: 4, P: 7, D: 9 },
  sa: 67,
  program: 110,
  volumes: { lead: 127, drone: 45, drums: 64 },
  pulsesPerBar: 8,
  sections: [
    {
      name: 'opening',
      pulseMs: 190,
      level: 0.8,
      drums: ['b - - d - - k -', 'J - - - j - - -'],
      fill: 'B - kk N - kk N n',
      lines: ["S , R /G , , P , | /D , P /S' , , , -"],
    },
    {
      name: 'pallavi',
      pulseMs: 185,
      level: 0.88,
      drums: ['B - k N - k D k', BELLS],
      fill: 'B - k N kk n T t',
      lines: [
        ...PALLAVI,
        "G G G P P P DP GP | G , P /D , D S' D | S' R' S' D , P DP G | R G P /D , P , -",
        'GP D P GP D P G R | G , /P ^G , R S R | G , R S , D. P. D. | /S , S S , , , -',
      ],
    },
    {
      name: 'anupallavi',
      pulseMs: 178,
      level: 0.98,
      drums: ['B k k T - k D n', BELLS],
      fill: 'T tt t D nn n B -',
      lines: [
        "P , G P , D /S' , | S' , S' ^S' , D S' - | D , S' R' , R' /G' R' | S' , D /S' , , , -",
        "G' , G' ^R' , S' R' , | S' , S' ^D , P D , | P D S' D , P G P | ^D , P ~G , , , -",
        "G P D S' , R' /G' , | R'G' R' S' DS' D P G P | D , P ^G , R G R | S , R S , , , -",
      ],
    },
    {
      name: 'charanam',
      pulseMs: 188,
      level: 0.72,
      drums: ['d - - k - - k -', 'i - - - - - - -'],
      lines: [
        'S , D. S , R /G , | G , R ~G , , , - | R , G /P , G ^R S | D. , S ~R , , , -',
        'R , R ^G , R S , | D. , P. D. , S R , | G , /P ^G , R S D. | S , , , , , , -',
      ],
    },
    {
      name: 'swaras',
      pulseMs: 170,
      level: 0.88,
      drums: ['B - n k D - n k', 'j - j - j - j -'],
      fill: 'N kk N kk T tt T tt',
      lines: [
        "S R G R G P G P | D P G /P , - P P | G P D P D S' D S' | R' S' D /S' , - S' S'",
        "G' R' S' R' S' D S' D | P D P G , - G P | D S' D P D P G R | S R G /P , , , -",
      ],
    },
    {
      name: 'pallavi, quicker',
      pulseMs: 152,
      level: 1,
      drums: ['B k n T k n B t', 'J j j J j j J j'],
      fill: 'T tt t T tt t T t',
      lines: [
        ...PALLAVI,
        "S' , S' R' , R' /G' R' | S' , D S' , D P - | G P D S' D P G R | G , P /D , , , -",
      ],
    },
    {
      name: 'threefold close',
      pulseMs: 165,
      level: 1,
      drums: ['T k n B - - B -', 'J - - J - - j -'],
      lines: ["G P D /S' , , S' - | P D S' /R' , , R' - | G' R' S' D , P D ,"],
    },
    {
      name: 'last note',
      pulseMs: 330,
      level: 1,
      drums: ['B - - - - - - -', 'I - - - - - - -'],
      lines: ["S' , , , , , , -"],
    },
  ],
};
