export const palette = {
  forest: '#012b13',
  pine: '#034d26',
  lime: '#c8d94d',
  sage: '#b9c9b0',
  page: '#f8faf5',
  card: '#ffffff',
  muted: '#3f4f35',
  edge: '#6f7f5c',
  line: '#dfe6d5',
  scrim: 'rgba(1, 43, 19, 0.55)',
};

export const tones = {
  active: { text: palette.forest, fill: palette.lime },
  planned: { text: '#12406b', fill: '#e1eefa' },
  good: { text: palette.pine, fill: '#d9f0dc' },
  neutral: { text: '#42483f', fill: '#e9ebe6' },
  waiting: { text: '#5f3d00', fill: '#ffefc2' },
  error: { text: '#941616', fill: '#fde7e4' },
  changed: { text: '#56247f', fill: '#f0e4fa' },
  locked: { text: '#ffffff', fill: '#37474f' },
  offline: { text: '#ffffff', fill: '#7a3500' },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24 };
export const radius = { card: 12, sheet: 20, hero: 40 };
export const touch = { finger: 48, glove: 56 };
export const fonts = { regular: 'Inter-Regular', bold: 'Inter-Bold' };

export const typeScale = {
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: palette.muted },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  digits: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  clock: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 66, fontVariant: ['tabular-nums'] },
};

export const raised = { boxShadow: '0 1px 4px rgba(1, 43, 19, 0.16)' };

/** The outline that text fields, pickers and date fields share. */
export const inputBox = {
  minHeight: touch.finger,
  paddingHorizontal: space.m,
  borderWidth: 1,
  borderColor: palette.edge,
  borderRadius: radius.card,
  backgroundColor: palette.card,
};

export const inputText = { fontFamily: fonts.regular, fontSize: 16, color: palette.forest };

export const inputState = ({ error, disabled }) => ({
  ...(error && { borderColor: tones.error.text, borderWidth: 2 }),
  ...(disabled && { borderColor: palette.line, backgroundColor: tones.neutral.fill }),
});
