import { TILE_GAP, type BoardFrame } from '@/components/TileBoard';
import type { Frame } from '@/domain/course/getBlockLayout';

/** Scales `frame` from the unit square into `blockFrame`, with a gap between adjacent frames. */
export function getBoardFrame(frame: Frame, blockFrame: BoardFrame): BoardFrame {
  const scale = blockFrame.width + TILE_GAP;
  return {
    left: blockFrame.left + frame.x * scale,
    top: blockFrame.top + frame.y * scale,
    width: frame.width * scale - TILE_GAP,
    height: frame.height * scale - TILE_GAP,
  };
}
