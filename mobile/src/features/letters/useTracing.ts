import { useMemo, useState } from 'react';

import { getLetterStrokes } from '@/domain/strokes/getLetterStrokes';
import { matchStroke, type StrokeMatch } from '@/domain/strokes/matchStroke';
import { getStrokeLength, type Stroke } from '@/domain/strokes/stroke';
import { useServices } from '@/stores/AppContext';

/** In units of the square. A shorter gesture is a tap, which is not graded. */
const MIN_STROKE_LENGTH = 0.04;

interface TracingState {
  /** The stroke to draw next, or the stroke count once the letter is finished. */
  strokeIndex: number;
  /** Undefined before the first attempt. */
  lastMatch: StrokeMatch | undefined;
  attemptCount: number;
}

export interface Tracing extends TracingState {
  strokes: readonly Stroke[];
  isFinished: boolean;
  submitStroke(touchPoints: Stroke): void;
  restartTracing(): void;
}

const INITIAL_STATE: TracingState = { strokeIndex: 0, lastMatch: undefined, attemptCount: 0 };

/** The state belongs to one letter: key the calling component by `glyph`. */
export function useTracing(glyph: string): Tracing {
  const { haptics } = useServices();
  const strokes = useMemo(() => getLetterStrokes(glyph), [glyph]);
  const [state, setState] = useState(INITIAL_STATE);
  const isFinished = state.strokeIndex === strokes.length;

  function submitStroke(touchPoints: Stroke): void {
    if (isFinished || getStrokeLength(touchPoints) < MIN_STROKE_LENGTH) {
      return;
    }
    const lastMatch = matchStroke(touchPoints, strokes, state.strokeIndex);
    const strokeIndex = state.strokeIndex + (lastMatch === 'match' ? 1 : 0);
    const matchHaptic = strokeIndex === strokes.length ? 'success' : 'selection';
    haptics.playHaptic(lastMatch === 'match' ? matchHaptic : 'error');
    setState({ strokeIndex, lastMatch, attemptCount: state.attemptCount + 1 });
  }

  return {
    ...state,
    strokes,
    isFinished,
    submitStroke,
    restartTracing: () => setState(INITIAL_STATE),
  };
}
