// SVG paths of the right half of a figure that is 200 units tall and centered on x = 0.

// The path is open, so that its stroke omits the center line.
export const OUTLINE_PATH = [
  'M-1 2C6 2 9.5 6 9.5 12C9.5 17 8 21 5.5 23.5L6 28C10 32 16 33 22 34C29 35 32 41 32 49',
  'C34 56 35.5 63 35.5 70C39 77 40 87 41 97C44 101 45 107 43 112C40 114 36 111 35.5 106L35 99',
  'C31 91 27 82 26 74C24 69 22 63 21 58C20 67 17 75 16.5 83C18 91 21 98 21.5 108',
  'C22.5 120 20 133 17.5 144C20 153 20 163 17 175L14.5 188C17 192 19 195 18 197.5L7 197.5',
  'C6 194 7 191 7.5 188C7 178 4 167 5 158C5 152 6 148 5.5 144C3 133 2 121 1.5 110L-1 109',
].join('');

const SHOULDER_PATH = 'M19 36.7C26 34.5 30.5 39 30.5 49.5C25 47.5 21.5 43 19 36.7Z';
const UPPER_ARM_PATH =
  'M23.5 50.5C27 50 30.5 52 31.5 55C33 60 34 65 33 70C30.5 72 27.5 71 26.5 69C24 63 22.5 56 23.5 50.5Z';
const FOREARM_PATH = 'M27.5 74C30 74.5 33 74 34.8 72.5C37.5 79 38.5 88 39.3 96L36 97C32.5 90 28.5 82 27.5 74Z';

export const MUSCLE_PATHS_BY_SIDE = {
  front: {
    traps: 'M6.5 30.5C9 32.5 13 34 17 35L6 36Z',
    shoulders: SHOULDER_PATH,
    chest: 'M1 39C6 37.5 12 37.5 17 38C18.5 43 20.5 47 22 49C20 55 14 58 8 57.5C4 57 1 56 1 53Z',
    biceps: UPPER_ARM_PATH,
    forearms: FOREARM_PATH,
    abs: 'M1 60h6.5q1.5 0 1.5 1.5v6h-8ZM1 69h8v7.5h-8ZM1 78h8v7h-8ZM1 86.5h8C8.5 93 5 100 1 102Z',
    obliques: 'M10.8 60C14 59.5 17 58 19.3 56.5C18.5 66 15.3 75 15 83L16 90L10.5 94.5Z',
    quads: 'M17.3 94C21.5 106 21.5 124 16.5 141C14 139 12 139.5 10.5 143C7 142 6 137 6.5 131C7.5 118 12 104 17.3 94Z',
    adductors: 'M13.5 97C9.5 105 6.5 116 5.2 127C4 121 3.2 114 3.2 108Z',
    calves:
      'M7.3 151C10 156 10.5 168 9.3 180C7 171 5.5 160 7.3 151ZM16.5 149C19.5 158 17 172 13 184C11.5 172 12 158 16.5 149Z',
  },
  back: {
    traps: 'M1 25L4.3 25.5L5 29.5C9 33.5 14 34.6 18 35.5C13 38 7 41 1 45Z',
    shoulders: SHOULDER_PATH,
    upper_back: 'M1 47C7 42.5 12 40 17.3 38C19 43 21 46.5 22 49C16 53 11 54 7.5 54L1 65.5Z',
    lats: 'M8.5 55.7C13 55.5 17.5 54 20.8 52C19.5 63 16.5 73 13.5 82C9.5 78 5 71 2.5 66.8Z',
    lower_back: 'M1 68.5C4 73.5 8 79.5 12.5 84L13.5 88.5C8 88.5 4 91 1 94Z',
    triceps: UPPER_ARM_PATH,
    forearms: FOREARM_PATH,
    glutes: 'M1 96.5C5 91.5 11 89.5 16 91C19 96 20.3 103 19 108.5C14 113 5 112.5 1 107.5Z',
    hamstrings:
      'M3.5 112.5Q7 114.3 11 114.3L10.8 134L7.3 142Q4 128 3.5 112.5ZM12.5 114.2Q16.5 113.5 20 111Q20.3 127 16 142L12.3 134Z',
    calves: 'M8 148L11.2 147.5V168Q9 175 7.8 171Q5.3 159 8 148ZM12.6 147.5L16.3 147Q19.5 158 16.3 170Q14 173 12.6 167Z',
  },
};

const UPPER_BODY = '-47 -3 94 94';
const TORSO = '-48 24 96 96';
const THIGHS = '-42 74 84 84';
const LOWER_LEGS = '-42 119 84 84';

/** The side and the square viewBox that show each muscle best. */
export const CLOSE_UP_BY_MUSCLE = {
  chest: { side: 'front', viewBox: UPPER_BODY },
  shoulders: { side: 'front', viewBox: UPPER_BODY },
  biceps: { side: 'front', viewBox: UPPER_BODY },
  forearms: { side: 'front', viewBox: TORSO },
  abs: { side: 'front', viewBox: TORSO },
  obliques: { side: 'front', viewBox: TORSO },
  quads: { side: 'front', viewBox: THIGHS },
  adductors: { side: 'front', viewBox: THIGHS },
  traps: { side: 'back', viewBox: UPPER_BODY },
  upper_back: { side: 'back', viewBox: UPPER_BODY },
  lats: { side: 'back', viewBox: UPPER_BODY },
  triceps: { side: 'back', viewBox: UPPER_BODY },
  lower_back: { side: 'back', viewBox: TORSO },
  glutes: { side: 'back', viewBox: THIGHS },
  hamstrings: { side: 'back', viewBox: THIGHS },
  calves: { side: 'back', viewBox: LOWER_LEGS },
};
