import { interpolatePoint, type Point, type Stroke } from './stroke';

/** x and y in percent of the unit square. */
type Coordinates = [number, number];

const CURVE_SEGMENT_COUNT = 12;
const CIRCLE_SEGMENT_COUNT = 48;

function toPoint([x, y]: Coordinates): Point {
  return { x: x / 100, y: y / 100 };
}

function createLine(...vertices: Coordinates[]): Stroke {
  return vertices.map(toPoint);
}

/** Returns a quadratic Bézier curve. */
function createCurve(start: Coordinates, control: Coordinates, end: Coordinates): Stroke {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / CURVE_SEGMENT_COUNT;
    return interpolatePoint(
      interpolatePoint(toPoint(start), toPoint(control), fraction),
      interpolatePoint(toPoint(control), toPoint(end), fraction),
      fraction,
    );
  });
}

/** Returns a circle that starts at the top and runs counterclockwise. */
function createCircle([centerX, centerY]: Coordinates, radius: number): Stroke {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return toPoint([centerX - radius * Math.sin(angle), centerY - radius * Math.cos(angle)]);
  });
}

/** The 24 basic letters in stroke order. ㅈ and ㅊ have their handwritten form. */
export const BASIC_STROKES: Readonly<Record<string, readonly Stroke[]>> = {
  ㄱ: [createLine([20, 22], [78, 22], [78, 80])],
  ㄴ: [createLine([22, 20], [22, 78], [80, 78])],
  ㄷ: [createLine([22, 24], [78, 24]), createLine([22, 24], [22, 76], [80, 76])],
  ㄹ: [
    createLine([22, 20], [77, 20], [77, 50]),
    createLine([22, 50], [77, 50]),
    createLine([22, 50], [22, 80], [79, 80]),
  ],
  ㅁ: [
    createLine([22, 23], [22, 77]),
    createLine([22, 23], [78, 23], [78, 77]),
    createLine([22, 77], [78, 77]),
  ],
  ㅂ: [
    createLine([24, 19], [24, 80]),
    createLine([76, 19], [76, 80]),
    createLine([24, 47], [76, 47]),
    createLine([24, 80], [76, 80]),
  ],
  ㅅ: [createCurve([52, 19], [50, 60], [17, 80]), createCurve([48, 43], [58, 68], [83, 80])],
  ㅇ: [createCircle([50, 50], 30)],
  ㅈ: [
    [toPoint([22, 23]), ...createCurve([73, 23], [57, 62], [18, 80])],
    createCurve([55, 53], [66, 70], [83, 80]),
  ],
  ㅊ: [
    createLine([38, 15], [62, 15]),
    [toPoint([22, 35]), ...createCurve([73, 35], [57, 69], [18, 85])],
    createCurve([55, 61], [66, 76], [83, 85]),
  ],
  ㅋ: [createLine([22, 22], [78, 22], [78, 80]), createLine([20, 50], [78, 50])],
  ㅌ: [
    createLine([22, 21], [78, 21]),
    createLine([22, 50], [76, 50]),
    createLine([22, 21], [22, 79], [79, 79]),
  ],
  ㅍ: [
    createLine([18, 24], [82, 24]),
    createLine([36, 24], [36, 76]),
    createLine([64, 24], [64, 76]),
    createLine([16, 76], [84, 76]),
  ],
  ㅎ: [createLine([38, 14], [62, 14]), createLine([20, 32], [80, 32]), createCircle([50, 67], 20)],
  ㅏ: [createLine([41, 13], [41, 87]), createLine([41, 49], [68, 49])],
  ㅑ: [
    createLine([41, 13], [41, 87]),
    createLine([41, 37], [68, 37]),
    createLine([41, 62], [68, 62]),
  ],
  ㅓ: [createLine([32, 49], [59, 49]), createLine([59, 13], [59, 87])],
  ㅕ: [
    createLine([32, 37], [59, 37]),
    createLine([32, 62], [59, 62]),
    createLine([59, 13], [59, 87]),
  ],
  ㅗ: [createLine([50, 33], [50, 63]), createLine([13, 63], [87, 63])],
  ㅛ: [
    createLine([37, 33], [37, 63]),
    createLine([63, 33], [63, 63]),
    createLine([13, 63], [87, 63]),
  ],
  ㅜ: [createLine([13, 37], [87, 37]), createLine([50, 37], [50, 70])],
  ㅠ: [
    createLine([13, 37], [87, 37]),
    createLine([37, 37], [37, 70]),
    createLine([63, 37], [63, 70]),
  ],
  ㅡ: [createLine([13, 50], [87, 50])],
  ㅣ: [createLine([50, 13], [50, 87])],
};
