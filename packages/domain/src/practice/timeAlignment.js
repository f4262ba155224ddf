/** Interpolates between `points` (`[input, output]`, sorted by input), and continues at `slope` outside them. */
function interpolateTime(points, timeSec, slope) {
  const nextIndex = points.findIndex(([input]) => input > timeSec);
  if (nextIndex <= 0) {
    const [input, output] = points.at(nextIndex);
    return output + (timeSec - input) * slope;
  }
  const [[startInput, startOutput], [endInput, endOutput]] = points.slice(nextIndex - 1, nextIndex + 1);
  return startOutput + ((timeSec - startInput) * (endOutput - startOutput)) / (endInput - startInput);
}

function sortByInput(points) {
  return points.sort(([first], [second]) => first - second);
}

/**
 * Returns `{ toReferenceTime, toAttemptTime }`, which convert seconds between an attempt's recording and
 * its reference through the notes that both have. It is null for an attempt without such notes.
 */
export function alignAttemptTimes({ noteMarks, tempoPct }) {
  const marks = (noteMarks ?? []).filter(({ type }) => type !== 'missed' && type !== 'extra');
  if (marks.length === 0) return null;

  const attemptPoints = sortByInput(marks.map((mark) => [mark.attemptTimeSec, mark.referenceTimeSec]));
  const referencePoints = sortByInput(marks.map((mark) => [mark.referenceTimeSec, mark.attemptTimeSec]));
  const [firstNoteSec] = attemptPoints[0];
  return {
    toReferenceTime: (timeSec) => interpolateTime(attemptPoints, Math.max(firstNoteSec, timeSec), tempoPct / 100),
    toAttemptTime: (timeSec) => Math.max(0, interpolateTime(referencePoints, timeSec, 100 / tempoPct)),
  };
}

/** Returns where a mark lies in both recordings. A missed note is only in the reference, an extra one only in the attempt. */
export function locateMark(mark, alignment) {
  return {
    attemptTimeSec: mark.attemptTimeSec ?? alignment?.toAttemptTime(mark.referenceTimeSec) ?? 0,
    referenceTimeSec: mark.referenceTimeSec ?? alignment?.toReferenceTime(mark.attemptTimeSec) ?? 0,
  };
}
