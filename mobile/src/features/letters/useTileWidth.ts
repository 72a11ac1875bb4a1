import { TILE_GAP } from '@/components/TileBoard';
import { useContentWidth } from '@/components/useContentWidth';

/** Returns the smallest width, from `minWidth` up, at which tiles fill a row of the screen. */
export function useTileWidth(minWidth: number): number {
  const rowWidth = useContentWidth() + TILE_GAP;
  const columnCount = Math.floor(rowWidth / (minWidth + TILE_GAP));
  return Math.floor(rowWidth / columnCount) - TILE_GAP;
}
