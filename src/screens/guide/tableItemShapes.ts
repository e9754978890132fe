import type { TableItemKind } from '../../content/guide';
import { createCircles } from '../../ui/svgPaths';

/** The layers of a drawing, bottom to top, as SVG path data in a box of 48 × 48. */
export interface TableItemShape {
  /** Gold lines. */
  line?: string;
  /** Cream areas. */
  cream?: string;
  /** Gold areas. */
  gold?: string;
  /** Red lines, cut into the areas. */
  cut?: string;
}

const PLATE = 'M3 36h42q-3 6-12 6v3H15v-3q-9 0-12-6z';
const BOWL = 'M6 25h36c0 9-5 14-11 16v4H17v-4c-6-2-11-7-11-16z';
const BOWL_BAND = 'M11 31h26';
const STEAM = 'M18 15c-4-4 3-6 0-10M29 15c-4-4 3-6 0-10';

// prettier-ignore
export const TABLE_ITEM_SHAPES: Record<TableItemKind, TableItemShape> = {
  censer: {
    line: 'M24 10v15M17 13l2 12M31 13l-2 12M24 6c-2-2 2-3 0-5M11 31c-6 0-8-5-5-8M37 31c6 0 8-5 5-8M16 41l-2 5M32 41l2 5M24 43v3',
    gold: 'M9 24h30v4h-3c3 8-2 16-12 16S9 36 12 28H9z',
    cut: createCircles(4, [24, 35]),
  },
  candle: {
    line: 'M24 36v7',
    cream: 'M19 17h10v17H19z',
    gold: 'M24 1c3 5 5 7 5 10a5 5 0 0 1-10 0c0-3 2-5 5-10zM12 33h24q-2 5-12 5t-12-5zM14 46q2-5 10-5t10 5z',
    cut: 'M24 12v5',
  },
  lantern: {
    cream: 'M13 17h22v22H13z',
    gold: 'M24 2q5 9 19 10l-5 6H10l-5-6Q19 11 24 2zM9 39h30v6H9z',
    cut: `${createCircles(5, [24, 28])}M24 23v10M19 28h10`,
  },
  flowers: {
    line: 'M24 14v15M13 19l9 10M35 19l-9 10',
    cream: createCircles(3.2, [24, 4], [28, 8], [24, 12], [20, 8], [10, 12], [14, 16], [10, 20], [6, 16], [38, 12], [42, 16], [38, 20], [34, 16]),
    gold: `M18 26h12l-2 5c8 5 5 12 1 15H19c-4-3-7-10 1-15z${createCircles(2.2, [24, 8], [10, 16], [38, 16])}`,
    cut: 'M18 38h12',
  },
  paper: {
    line: 'M8 39h35V16M11 43h35V20',
    cream: 'M3 10h37v26H3z',
    gold: 'M12 15h19v16H12z',
    cut: 'M18 20h7v6h-7z',
  },
  document: { cream: 'M11 3h19l8 8v34H11z', gold: 'M30 3v8h8z', cut: `M17 16h14M17 22h14M17 28h8${createCircles(3.5, [30, 37])}` },
  tea: { line: STEAM, cream: 'M10 20h28c0 11-4 17-9 19H17c-5-2-9-8-9-19z', gold: 'M5 39h36q-3 6-11 6H16q-8 0-11-6z', cut: 'M13 26h20' },
  wine: {
    cream: 'M11 4h9l-2 9c8 7 9 22 4 32H9C4 35 5 20 13 13z',
    gold: 'M27 27h19c0 6-3 9-7 10v5l4 3H30l4-3v-5c-4-1-7-4-7-10z',
    cut: 'M15.5 25l5 6-5 6-5-6z',
  },
  water: { line: 'M12 8l3 36h18l3-36z', cream: 'M15.5 20q4-3 8.5 0t8.5 0L31 42H17z' },
  drinks: { cream: 'M12 3h6v8l5 7v27H7V18l5-7z', gold: 'M27 21l2-3h12l2 3v24H27z', cut: 'M7 25h16M7 35h16M27 25h16M27 40h16' },
  chopsticks: { cream: 'M33 2l4 2-24 42-2-1z', gold: 'M41 6l4 3-26 37-2-1zM12 33l17 5-1 4-17-5z' },
  // Left to right: chicken, pork and fish, as the guides' steps lay them out.
  meat: {
    line: 'M9 23v-7',
    cream: `M2 36c-1-8 2-14 7-14s8 6 7 14zM17 36V22q8-4 16 0v14zM41 36c-6-5-6-13 0-19l-4-6h9l-3 6c5 6 5 14 0 19z${createCircles(3.8, [9, 13])}`,
    gold: `${PLATE}M12 11l5 2-5 2zM17 18q8-4 16 0v5q-8-4-16 0z`,
    cut: 'M17 27q8-3 16 0M17 32q8-3 16 0M6 28q1 4 5 4M9 12.5v.1M42 31v.1',
  },
  chicken: {
    cream: `M9 36c-3-5-2-11 1-16h5c5-5 17-5 22 2l7-4c1 8-1 14-6 18z${createCircles(5, [12, 15])}`,
    gold: `${PLATE}M8 13l-6 3 6 2zM9 11q0-6 3-4 4-2 3 4z`,
    cut: 'M19 24c2 9 11 9 14 2M12 15v.1',
  },
  pork: { cream: 'M7 20q17-7 34 0v16H7z', gold: `${PLATE}M7 15q17-7 34 0v6q-17-7-34 0z`, cut: 'M7 26q17-6 34 0M7 31q17-5 34 0' },
  fish: { cream: 'M3 25c8-13 23-13 32-3l10-7v20l-10-7c-9 10-24 10-32-3z', gold: PLATE, cut: 'M10 23v.1M14 19q4 6 0 12M21 21q3 4 0 8M27 22q2 3 0 6' },
  eggs: { cream: 'M15 14c5 0 9 9 9 14a9 8 0 0 1-18 0c0-5 4-14 9-14zM33 14c5 0 9 9 9 14a9 8 0 0 1-18 0c0-5 4-14 9-14z', gold: PLATE },
  dish: { line: STEAM, cream: 'M8 36c-2-6 2-10 7-9 0-8 12-10 15-3 7-2 12 4 10 12z', gold: PLATE, cut: 'M15 32l4-2M23 27l3 3M30 32l4-2' },
  rice: { cream: 'M9 25C9 5 39 5 39 25z', gold: BOWL, cut: `${BOWL_BAND}M18 19l2-1M24 15h2M28 20l2 1` },
  bento: {
    line: 'M6 10h36q3 0 3 3v26q0 3-3 3H6q-3 0-3-3V13q0-3 3-3z',
    cream: 'M6 13h15v26H6z',
    gold: `M40 14c6 7-1 15-8 14l-3 3c0 4-4 3-4 1-3 0-3-4 1-4l2-3c-2-8 5-15 12-11z${createCircles(2.6, [33, 36], [39, 35])}`,
    cut: 'M11 20l2-1M15 26l2 1M10 32h2',
  },
  noodles: { line: 'M10 10l35-6M10 14l35-4', cream: 'M16 8h14v17H16zM9 25q2-6 7-6v6zM39 25q-2-6-9-6v6z', gold: BOWL, cut: `${BOWL_BAND}M20 9v16M23 9v16M26 9v16` },
  zongzi: { line: 'M24 9c-6-8 7-9 4-2', gold: 'M21 9q3-3 6 0l17 29q1 5-4 5H8q-5 0-4-5z', cut: 'M24 8l6 35M12 26l22 3 5-2M9 32l23 3 10-3M19 17l-4 25' },
  cake: { cream: 'M9 27C4 18 10 9 17 12c2-9 12-9 14 0 7-3 13 6 8 15z', gold: 'M8 27h32l-5 18H13z', cut: 'M17 12l7 11 7-11M17 31l1 10M24 31v10M31 31l-1 10' },
  slicedCake: { cream: 'M6 21l8-9h28v15l-8 9H6z', gold: PLATE, cut: 'M6 21h28l8-9M34 21v15M15 36V21l8-9M25 36V21l8-9' },
  turtleCake: { gold: 'M24 7c11 0 16 9 16 19S35 45 24 45 8 36 8 26 13 7 24 7z', cut: 'M24 18l6 4v8l-6 4-6-4v-8zM24 18v-7M24 34v7M30 22l6-4M30 30l6 4M18 22l-6-4M18 30l-6 4' },
  mooncake: {
    cream: createCircles(5, [24, 9], [32, 11], [38, 17], [40, 25], [38, 33], [32, 39], [24, 41], [16, 39], [10, 33], [8, 25], [10, 17], [16, 11]),
    gold: createCircles(16, [24, 25]),
    cut: `${createCircles(12, [24, 25])}${createCircles(3.6, [24, 20], [29, 25], [24, 30], [19, 25])}`,
  },
  buns: { cream: 'M5 36c-3-17 22-17 19 0zM24 36c-3-17 22-17 19 0zM14 24c-3-18 23-18 20 0q-6-1-10 5-4-6-10-5z', gold: PLATE, cut: 'M24 16v.1M14 29v.1M34 29v.1' },
  peachBuns: { cream: 'M26 4c3 7 13 10 13 21 0 14-30 14-30 0C9 13 22 11 26 4z', gold: `${PLATE}M24 36q-7-11-17-6 6 7 17 6zM24 36q7-11 17-6-6 7-17 6z`, cut: 'M26 6c-7 9-7 17-4 24' },
  tangyuan: { cream: createCircles(5.5, [13, 22], [24, 22], [35, 22], [18.5, 12.5], [29.5, 12.5]), gold: BOWL, cut: BOWL_BAND },
  sweets: { cream: 'M15 26L3 18l2 8-2 8zM33 26l12-8-2 8 2 8z', gold: createCircles(11, [24, 26]), cut: 'M20 17q-4 9 2 18M26 17q-3 9 3 17' },
  fruit: { line: 'M24 8q0-4 6-5', cream: createCircles(8, [15.5, 28.5], [32.5, 28.5]), gold: PLATE + createCircles(8, [24, 15]), cut: 'M14 25l2-1M32 24l2 1M22 11h4' },
  pomelo: { line: 'M24 7q0-4 7-4', cream: 'M24 6c6 0 5 7 10 12 8 9 3 19-10 19S6 27 14 18c5-5 4-12 10-12z', gold: PLATE, cut: 'M28 24v.1M31 28v.1M26 30v.1' },
  driedFruit: { cream: createCircles(4.2, [11, 32], [19.7, 32], [28.3, 32], [37, 32], [15.3, 24.5], [24, 24.5], [32.7, 24.5], [19.7, 17], [28.3, 17]), gold: PLATE },
  peanuts: {
    cream: 'M15 7c8 0 8 9 5 13 6 8 2 16-5 16S4 28 10 20C7 16 7 7 15 7zM33 11c8 0 8 8 5 11 6 7 2 14-5 14s-11-7-5-14c-3-3-3-11 5-11z',
    gold: PLATE,
    cut: 'M13 13v2M17 14v2M12 26v3M17 27v3M33 16v2M31 27v3M36 28v2',
  },
  sugarcane: { line: 'M24 15C22 6 14 3 7 8M24 15c2-9 10-12 17-7M24 15V2M24 16q-7-5-13 1M24 16q7-5 13 1', gold: 'M20 14h8v32h-8z', cut: 'M20 22h8M20 30h8M20 38h8' },
  vegetables: { cream: 'M23 25C8 26 6 16 7 9c10 0 17 6 16 16zM23 25C22 11 30 4 40 5c2 11-3 20-17 20z', gold: BOWL, cut: `${BOWL_BAND}M21 24l-9-10M25 23l10-12` },
  radish: { cream: 'M24 15c12 0 9 16 0 32-9-16-12-32 0-32z', gold: 'M23 16C14 15 11 9 11 4c7 1 11 5 12 12zM25 16c9-1 12-7 12-12-7 1-11 5-12 12zM24 14q-5-7 0-13 5 6 0 13z', cut: 'M17 24h5M26 30h4M20 35h3' },
  springOnion: { line: 'M20 43l-3 3M24 43v4M28 43l3 3', cream: 'M20 27h8c0 6 4 16-4 16s-4-10-4-16z', gold: 'M20 28L9 5l4-1 9 16V2h4v18l9-16 4 1-11 23z', cut: 'M20 31h8' },
  celery: { line: 'M21 45c0-12-3-20-9-28M24 45V12M27 45c0-12 3-20 9-28', cream: 'M18 33h12v5H18z', gold: createCircles(3.4, [24, 5], [20, 10], [28, 10], [9, 12], [7, 18], [14, 15], [39, 12], [41, 18], [34, 15]) },
  goods: { cream: 'M5 7h22v38H5z', gold: 'M24 25q10-5 20 0v18q-10 5-20 0z', cut: `M5 13h22M24 25q10 5 20 0M24 37q10 5 20 0${createCircles(5, [15, 26])}` },
  basin: { line: STEAM, gold: 'M2 22h44v4h-3l-6 17H11L5 26H2z', cream: 'M25 17h13v5H25z', cut: 'M5 26h20M25 22v15h11l2-15M25 33h11' },
  cosmetics: { cream: createCircles(13, [24, 17]), gold: 'M7 31q17-9 34 0v9q-17 9-34 0z', cut: `M7 31q17 9 34 0${createCircles(2.6, [24, 12], [27.5, 15.5], [24, 19], [20.5, 15.5])}` },
  mirror: { line: createCircles(15, [24, 17]), cream: createCircles(12, [24, 17]), gold: 'M21 32h6l1 14h-8z', cut: 'M18 17l7-7M22 21l7-7' },
  comb: { gold: 'M4 38V26C4 8 44 8 44 26v12z', cut: 'M9 26v12M14 26v12M19 26v12M24 26v12M29 26v12M34 26v12M39 26v12M20 19h8' },
  thread: { line: 'M24 22C10 2-2 24 24 22 50 24 38 2 24 22c-4 10-12 10-13 22M24 22c4 10 12 10 13 22', cream: createCircles(3, [24, 22]) },
  coins: { cream: createCircles(13, [32, 19]), gold: createCircles(13, [17, 30]), cut: 'M13 26h8v8h-8zM29 14h8v8h-8z' },
};
