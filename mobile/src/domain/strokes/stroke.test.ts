import { getPointAtFraction, getStrokeAngle, getStrokeLength, resampleStroke } from './stroke';

const CORNER = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
];

describe('stroke geometry', () => {
  it('measures the direction at both ends, clockwise from the x axis', () => {
    expect([getStrokeAngle(CORNER, 0), getStrokeAngle(CORNER, 1)]).toEqual([0, 90]);
  });

  it('sums the segment lengths', () => {
    expect(getStrokeLength(CORNER)).toBe(2);
  });

  it('finds a point on a later segment', () => {
    expect(getPointAtFraction(CORNER, 0.75)).toEqual({ x: 1, y: 0.5 });
  });

  it('keeps both ends when resampling', () => {
    expect(resampleStroke(CORNER, 3)).toEqual(CORNER);
  });

  it('rejects an empty stroke', () => {
    expect(() => getPointAtFraction([], 0)).toThrow(RangeError);
  });
});
