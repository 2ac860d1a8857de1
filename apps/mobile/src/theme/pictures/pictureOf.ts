import { leaf, type Picture } from './shapes';

const SEEDLING: Picture = [
  '#EAF6E4',
  ['#2F7D3B', 'M24 40V24', 2.5],
  ['#5BAE4A', leaf(24, 28, 8, 16, 10) + leaf(24, 24, 40, 9, 11)],
];

export const pictureOf: (species: string) => Picture = () => SEEDLING;
