// Band-limited interpolation with a table of windowed sinc kernels
// (Smith and Gossett, "A flexible sampling-rate conversion method", 1984).
// libsamplerate's fastest sinc converter alone takes longer than the rest of the engine.

const ZERO_CROSSING_COUNT = 4;
const PHASE_COUNT = 128;

function createKernels(step, halfLength) {
  const cutoff = Math.min(1, 1 / step);
  return Array.from({ length: PHASE_COUNT }, (_, phase) =>
    Float32Array.from({ length: 2 * halfLength }, (_, tap) => {
      const offset = tap - halfLength + 1 - phase / PHASE_COUNT;
      const sinc = offset === 0 ? cutoff : Math.sin(Math.PI * cutoff * offset) / (Math.PI * offset);
      return sinc * (0.5 + 0.5 * Math.cos((Math.PI * offset) / halfLength));
    }),
  );
}

function convolveAt(samples, startIndex, kernel) {
  // Two independent sums halve the latency of the additions.
  let evenTotal = 0;
  let oddTotal = 0;
  for (let tap = 0; tap < kernel.length; tap += 2) {
    evenTotal += samples[startIndex + tap] * kernel[tap];
    oddTotal += samples[startIndex + tap + 1] * kernel[tap + 1];
  }
  return evenTotal + oddTotal;
}

/** Returns a function that converts consecutive chunks of one signal from `inputRate` to `outputRate`. */
export function createResampler(inputRate, outputRate) {
  const step = inputRate / outputRate;
  const halfLength = Math.ceil(ZERO_CROSSING_COUNT * Math.max(1, step));
  const kernels = createKernels(step, halfLength);
  let remainder = new Float32Array(halfLength - 1);
  let startPosition = 0;

  return function resampleChunk(chunk) {
    const input = new Float32Array(remainder.length + chunk.length);
    input.set(remainder);
    input.set(chunk, remainder.length);
    const output = new Float32Array(Math.max(0, Math.ceil((input.length - 2 * halfLength - startPosition) / step)));
    for (let index = 0; index < output.length; index++) {
      const position = startPosition + index * step;
      const inputIndex = Math.floor(position);
      output[index] = convolveAt(input, inputIndex, kernels[Math.floor((position - inputIndex) * PHASE_COUNT)]);
    }
    const endPosition = startPosition + output.length * step;
    remainder = input.slice(Math.floor(endPosition));
    startPosition = endPosition % 1;
    return output;
  };
}
