export { CountTiles } from './CountTiles';
export { IconTiles } from './IconTiles';
export { Masthead } from './Masthead';
export { NextJob } from './NextJob';
