export { ShopNavigator } from './ShopNavigator';
export type { Routes, ScreenProps } from './types';
