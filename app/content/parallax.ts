export const PARALLAX_TEXT = {
  title: 'Parallax correction',
  summary: 'Puts storms over their radar echo',
  explanation:
    'The satellite looks at clouds from the side, so tall ones are drawn away from their true position: a storm top by about 13 km (8 mi) at Oklahoma City.\n\n' +
    'This moves each cloud over the ground beneath it, and lightning with it. Heights are estimated from infrared temperature, so thin cirrus moves too little. ' +
    'Ground that a cloud hid is filled in from beside it.',
};
