import type { Tune } from './notation';

const TALAM = 'I - - - i - i -';

/** Model-written. Sankarabharanam on shehnai; a line of four bars is one cycle of adi tala. */
export const nadaswaram: Tune = {
  raga: { S: 0, R: 2, G: 4, M: 5, P: 7, D: 9, N: 11 },
  sa: 63,
  program: 111,
  volumes: { lead: 110, drone: 55, drums: 90 },
  pulsesPerBar: 8,
  sections: [
    {
      name: 'alapana',
      pulseMs: 270,
      level: 0.72,
      drums: [],
      lines: ['S , /G , , ~M , , | /P , , , ^M G , - | M G ~R , /S , , -'],
    },
    {
      name: 'pallavi',
      pulseMs: 240,
      level: 0.87,
      drums: ['B - t k D - t k', TALAM],
      fill: 'B - tk tk T - tk tk',
      lines: [
        "P , , ^M G , M P | /S' , , N S' /D P - | ^M G M P ^M G ~R , | G R S N. /S , , -",
        "P , DP ^M G RG M P | ~D , N /S' , NS' /D P | M P DP MG M G ~R , | GM GR S N. /S , , -",
      ],
    },
    {
      name: 'anupallavi',
      pulseMs: 235,
      level: 0.97,
      drums: ['B k T k B tk T k', TALAM],
      fill: 'T rr T rr B tt B -',
      lines: [
        "P , ^M G M P ~D N | /S' , , , S' N S' - | S' R' /G' , ^M' G' ~R' , | S' N D N /S' , , -",
        "S' , /G' R' S' N S' R' | S' , N S' /D , P - | G M P /S' , /D P M | ^G , MG R /G , , -",
      ],
    },
    {
      name: 'thavil answers',
      pulseMs: 235,
      level: 0.95,
      drums: ['B tk T rr B tt rt Tk', TALAM],
      fill: 'Tt rt B Tt rt B Tt rt',
      lines: ['G M /P , , - - - | - - - - - - - -'],
    },
    {
      name: 'charanam',
      pulseMs: 245,
      level: 0.75,
      drums: ['d - - k d - r -', 'i - - - - - - -'],
      fill: 'd - k k D kk t t',
      lines: [
        'G , G , ^M G ~R , | G M /P , , , P - | ~D , P , ^M G M R | /G , , , , , , -',
        'S , N. S ~R , G M | /P , ^D P ~M , G - | R G M P ^M G ~R , | /S , , , , , , -',
      ],
    },
    {
      name: 'swaras',
      pulseMs: 220,
      level: 0.9,
      drums: ['B r t r D r tk t', TALAM],
      fill: 'T tt B tt T tt B tt',
      lines: [
        "P , M G , R S - | SN. SR G , RG M , - | GM P , MP ~D , N S' | /D P MG MR /G , R -",
        "S , RG MP G , MP DN | S' , NS' R'S' /D P , - | S'N S'R' G'R' S'N S' /D P M | GM PD P MG M P , -",
      ],
    },
    {
      name: 'pallavi, quicker',
      pulseMs: 205,
      level: 1,
      drums: ['B tk T k B tk T tt', 'I - i - I - i -'],
      fill: 'B tt tt B tt tt B -',
      lines: [
        "P , DP MG M P DN S'R' | /G' , R' S' NS' /D P - | ^M G M P DP MG ~R , | G M P DN /S' , , -",
      ],
    },
    {
      name: 'getti melam',
      pulseMs: 200,
      level: 1,
      drums: ['Bt tt Tt tt Bt tt Tt tt', 'I i i i I i i i'],
      lines: ["S' , /D P MG M P - | R' , S' N DN S' R' - | /G' , R' S' ~D , N ,"],
    },
    {
      name: 'last note',
      pulseMs: 380,
      level: 0.95,
      drums: ['B - - - - - - -', 'I - - - - - - -'],
      lines: ["S' , , , , , , -"],
    },
  ],
};
