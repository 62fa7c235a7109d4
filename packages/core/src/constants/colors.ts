const light = {
  cover: '#0B3D2E',
  coverPressed: '#1D5643',
  onCover: '#FFFFFF',
  onCoverSoft: '#C9E2D3',
  gilt: '#D9B44A',
  giltWash: '#EEDFA8',
  page: '#F3F8F1',
  slip: '#FFFFFF',
  tint: '#DFEDE0',
  rule: '#C3D6C8',
  ink: '#10201A',
  inkSoft: '#44574D',
  action: '#0F5A40',
  onAction: '#FFFFFF',
  stamp: '#5630A8',
  caution: '#6E4600',
  cautionGround: '#FCF0CF',
  danger: '#A31D1D',
  dangerGround: '#FCE8E5',
  scrim: 'rgba(6, 20, 14, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  cover: '#0A2A20',
  coverPressed: '#174233',
  onCover: '#F2F7F1',
  onCoverSoft: '#B5D1C0',
  gilt: '#C9A646',
  giltWash: '#4A3F1A',
  page: '#0E1512',
  slip: '#18221D',
  tint: '#1D3027',
  rule: '#2E3F36',
  ink: '#EDF4EC',
  inkSoft: '#A9BBAF',
  action: '#8FDDB2',
  onAction: '#062016',
  stamp: '#C4ADFF',
  caution: '#F3CF7A',
  cautionGround: '#332808',
  danger: '#FFA79E',
  dangerGround: '#3A1513',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The colours of LOOK.md, for the phone, its printed papers and the buyer's pages. */
export const PALETTES = { light, dark };
